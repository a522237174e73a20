// The page's viewport setting has most browsers shrink it above the keyboard. Safari on iOS ignores that and lays the
// keyboard over the page, so the body is fitted to what remains visible.
function fitBodyAboveKeyboard() {
  const { height, pageTop, scale } = window.visualViewport;
  // Pinching to zoom also makes the visible part smaller, and must not change the layout.
  const covered = scale <= 1 && Math.ceil(height) < document.documentElement.clientHeight;
  document.body.style.height = covered ? `${height}px` : '';
  // With a transform, sheets and dialogs are fixed to the body and no longer to the window.
  document.body.style.transform = covered ? `translateY(${pageTop}px)` : '';
  return covered;
}

window.visualViewport.addEventListener('scroll', fitBodyAboveKeyboard);
window.visualViewport.addEventListener('resize', () => {
  if (fitBodyAboveKeyboard()) document.activeElement?.scrollIntoView({ block: 'nearest' });
});

export { View as KeyboardFrame } from 'react-native';
