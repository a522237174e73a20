const FILL = { width: '100%', height: '100%', border: 0, background: '#fff' };

/** Shows a page that is about to be printed. The page's own content policy must forbid scripts. */
export function PrintingPreview({ html, label }) {
  // A frame that loaded a second page would add a step to the Back button's history.
  return <iframe key={html} title={label} srcDoc={html} style={FILL} />;
}
