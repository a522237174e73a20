import { AppText } from './AppText';

/** The quiet line under a title or a field. Without text it takes no room. */
export const Subtitle = ({ text }) =>
  text ? (
    <AppText variant="small" tone="muted">
      {text}
    </AppText>
  ) : null;
