import { ActionButton, AppText } from '@/shared/components';

/** A step's main button, disabled while there is a `blocker` to say why. */
export function ContinueFooter({ blocker, ...button }) {
  return (
    <>
      {blocker ? (
        <AppText variant="small" tone="muted" centered>
          {blocker}
        </AppText>
      ) : null}
      <ActionButton disabled={Boolean(blocker)} {...button} />
    </>
  );
}
