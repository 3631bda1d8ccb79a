import type { QueryStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import EmptyState from '@/components/ui/EmptyState';
import Group from '@/components/ui/Group';
import tw from '@/components/ui/tw';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import RowSkeleton from './RowSkeleton';

type CaptureListPlaceholderProps = { status: QueryStatus; isFiltered: boolean; onRetry: () => void };

/** The loading, error and empty states of the list. */
export default function CaptureListPlaceholder({
  status,
  isFiltered,
  onRetry,
}: CaptureListPlaceholderProps): ReactNode {
  const navigation = useAppNavigation();
  switch (status) {
    case 'pending':
      return (
        <View accessible role="progressbar" aria-label="Loading captures" style={tw`px-4 pt-8`}>
          <Group>
            <RowSkeleton />
            <RowSkeleton />
            <RowSkeleton />
          </Group>
        </View>
      );
    case 'error':
      return (
        <EmptyState
          icon="alert-circle-outline"
          title="Your captures could not be read"
          message="Nothing has been deleted. Try again, or restart Eyering."
          action={{ label: 'Try again', onPress: onRetry }}
        />
      );
    case 'success':
      return (
        <EmptyState
          icon="images-outline"
          title={
            isFiltered ? 'No captures from this Trap session.' : 'No captures yet — press the shutter or arm Trap.'
          }
          action={{ label: 'Open camera', onPress: () => navigation.popTo('Tabs', { screen: 'Camera' }) }}
        />
      );
  }
}
