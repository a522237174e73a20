import { useNavigation } from '@react-navigation/native';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, EmptyNote, Page } from '@/shared/components';
import { restartApp } from '@/shared/platform/restart';
import { useStore } from '@/storage';

function BrokenScreen() {
  const { t } = useTranslation();
  const store = useStore();
  return (
    <Page title={t('broken.title')} back={useNavigation().canGoBack()}>
      <EmptyNote title={t('broken.reassurance')} text={t('broken.body')}>
        <ActionButton label={t('retry')} onPress={() => restartApp(store)} />
      </EmptyNote>
    </Page>
  );
}

class FailureBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    return this.state.failed ? <BrokenScreen /> : this.props.children;
  }
}

/** A screen that fails, or whose code cannot be fetched, must not take the journal down with it. */
export const guardScreen = ({ children }) => <FailureBoundary>{children}</FailureBoundary>;
