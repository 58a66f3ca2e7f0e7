import Guitar from 'lucide-react-native/icons/guitar';
import { Component, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { i18n } from '@/locales/i18n';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <EmptyState
          icon={Guitar}
          title={i18n.t('common.crashTitle')}
          message={i18n.t('common.crashMessage')}
          action={{
            label: i18n.t('common.tryAgain'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </ScrollView>
    );
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
