import { FlashList } from '@shopify/flash-list';
import type { ActivityEvent } from '@smart-lock/api';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNow } from '../../lib/use-phone';
import { describeDay } from '../../lib/words';
import { Caption, space, usePullToRefresh } from '../../ui';
import { EventRow } from './event-row';

interface EventListProps {
  /** Newest first. */
  events: ActivityEvent[];
  timezone: string;
  footer: ReactElement | null;
  onRefresh: () => Promise<unknown>;
  onEndReached: () => void;
}

/** Mounts only the rows in view, however long the feed grows. */
export function EventList({
  events,
  timezone,
  footer,
  onRefresh,
  onEndReached,
}: EventListProps): ReactElement {
  const now = useNow();
  const { bottom } = useSafeAreaInsets();
  const pull = usePullToRefresh(onRefresh);
  const contentStyle = useMemo(() => ({ paddingBottom: bottom + space.xl }), [bottom]);
  const dayOf = (event: ActivityEvent | undefined): string | undefined =>
    event && describeDay(Date.parse(event.occurredAt), now, timezone);
  return (
    <FlashList
      {...pull}
      testID="events"
      role="region"
      aria-label="Events"
      tabIndex={0}
      data={events}
      keyExtractor={(event) => event.id}
      renderItem={({ item, index }) => {
        const day = dayOf(item);
        return (
          <View>
            {day !== undefined && day !== dayOf(events[index - 1]) && (
              <View style={{ paddingTop: index === 0 ? space.md : space.xl, paddingBottom: space.xs }}>
                <Caption>{day}</Caption>
              </View>
            )}
            <EventRow event={item} timezone={timezone} />
          </View>
        );
      }}
      // A reader at the top sees a new event arrive; one further down keeps their place.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: 40 }}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      ListFooterComponent={footer}
      contentContainerStyle={contentStyle}
    />
  );
}
