import { AppText } from '@/shared/components';

export const Remark = ({ text }) =>
  text ? (
    <AppText variant="small" tone="muted">
      {text}
    </AppText>
  ) : null;
