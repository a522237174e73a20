const FRAME_ID = 'printed-page';

/** Opens the browser's print dialog for the page, where it can be saved as a PDF. The page sets its own paper. */
export async function sharePdf({ name, html }) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  // Firefox prints nothing from a frame that has no box.
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  // Browsers name the PDF after the outer page.
  const appTitle = document.title;
  document.title = name;
  frame.contentWindow.addEventListener('afterprint', () => {
    document.title = appTitle;
    setTimeout(() => frame.remove());
  });
  frame.contentWindow.print();
}
