import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import i18next from '../i18n';
import { usePalette } from '../theme';
import EmptyState from './EmptyState';

const CrashNotice = ({ onRetry }) => (
  <View style={[styles.page, { backgroundColor: usePalette().page }]}>
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={i18next.t('common.failure.crashTitle')}
      message={i18next.t('common.failure.crashMessage')}
      action={{ label: i18next.t('common.retry'), onPress: onRetry }}
    />
  </View>
);

/** A screen that throws while drawing leaves a way back, not a blank app. */
export default class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    return this.state.hasCrashed ? (
      <CrashNotice onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({ page: { flex: 1 } });
