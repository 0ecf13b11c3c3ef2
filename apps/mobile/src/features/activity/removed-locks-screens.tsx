import { describeDate, wallClock } from '@smart-lock/access';
import type { Page, RemovedLock } from '@smart-lock/api';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { phone } from '../../platform/phone';
import { Column, EmptyState, Loaded, Row, Screen, Text } from '../../ui';
import { Activity } from './activity-screen';

const LIST_PATH = '/profile/removed-locks';

function useRemovedLocks(): UseQueryResult<Page<RemovedLock>> {
  return useQuery({
    queryKey: ['removed-locks'],
    queryFn: ({ signal }) => phone.api.listRemovedLocks({ signal }),
  });
}

export function RemovedLocksScreen(): ReactElement {
  return (
    <Screen title="Removed locks" caption="Profile" back="/profile">
      <Loaded query={useRemovedLocks()}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={Archive}
              title="No removed locks."
              detail="When you remove a lock, you can read its activity here for 90 days."
            />
          ) : (
            <Column gap="none">
              {items.map(({ id, name, purgeAt, timezone, released }) => (
                <Row
                  key={id}
                  title={name}
                  detail={`Activity kept until ${describeDate(wallClock(Date.parse(purgeAt), timezone).date)}`}
                  href={`${LIST_PATH}/${id}`}
                >
                  {!released && (
                    <Text variant="small" tone="open">
                      The lock has not heard yet. Open the app beside it, so that it drops its keys and can be
                      added again.
                    </Text>
                  )}
                </Row>
              ))}
            </Column>
          )
        }
      </Loaded>
    </Screen>
  );
}

export function RemovedLockActivityScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRemovedLocks();
  const lock = query.data?.items.find((removed) => removed.id === id);
  if (lock) return <Activity lock={{ ...lock, role: 'owner' }} back={LIST_PATH} />;
  return (
    <Screen title="Activity" back={LIST_PATH}>
      <Loaded query={query}>
        {() => <EmptyState icon={Archive} title="This lock's activity is no longer kept." />}
      </Loaded>
    </Screen>
  );
}
