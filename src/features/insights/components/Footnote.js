import { AppText } from '@/shared/components';

export function Footnote({ children }) {
  return (
    <AppText variant="small" tone="muted">
      {children}
    </AppText>
  );
}
