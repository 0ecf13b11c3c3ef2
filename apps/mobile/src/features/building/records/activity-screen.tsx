import { activityMethod, type ActivityMethod } from '@smart-lock/api';
import { METHOD_LABELS } from '@smart-lock/app-core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Fragment, useState, type ReactElement } from 'react';
import { useNow } from '../../../lib/use-phone';
import { describeDay } from '../../../lib/words';
import { phone } from '../../../platform/phone';
import { Column, Loaded, Section, Select, space, Text } from '../../../ui';
import { EventRow } from '../../activity/event-row';
import { Pager } from '../parts/records';
import { SiteScreen, type SiteProps } from '../parts/site-screen';
import { usePaged } from '../queries';
import { ExportButton, RecordFilters, useRecordFilter } from './record-filters';
import { UsageChart } from './usage-chart';

const METHODS = [
  { value: undefined, label: 'Any method' },
  ...activityMethod.options.map((value) => ({ value, label: METHOD_LABELS[value] })),
];

function SiteActivity({ site }: SiteProps): ReactElement {
  const params = { id: site.id };
  const now = useNow();
  const [filter, setFilter] = useRecordFilter();
  const [method, setMethod] = useState<ActivityMethod>();
  const query = { ...filter, method };
  const usage = useQuery({
    queryKey: ['sites', site.id, 'usage', filter.lockId],
    queryFn: () => phone.api.getSiteUsage({ params, query: { lockId: filter.lockId } }),
    placeholderData: keepPreviousData,
  });
  const paged = usePaged(['sites', site.id, 'activity', query], (cursor) =>
    phone.api.listSiteActivity({ params, query: { ...query, cursor } }),
  );
  const dayOf = (event?: { occurredAt: string }): string | undefined =>
    event && describeDay(Date.parse(event.occurredAt), now, site.timezone);
  return (
    <>
      {usage.data && <UsageChart usage={usage.data} />}
      <Section
        title="Events"
        end={<ExportButton site={site} name="activity" download={() => phone.api.exportSiteActivity({ params, query })} />}
      >
        <RecordFilters site={site} filter={filter} onChange={setFilter}>
          <Select label="Method" options={METHODS} value={method} onChange={setMethod} />
        </RecordFilters>
        <Loaded query={paged.query}>
          {({ items }) => (
            <Column gap="none">
              {items.length === 0 && <Text tone="inkSoft">Nothing matches. Events appear here as doors report them.</Text>}
              {items.map((event, index) => (
                <Fragment key={event.id}>
                  {dayOf(event) !== dayOf(items[index - 1]) && (
                    <Text variant="caption" style={{ paddingTop: space.lg }}>
                      {dayOf(event)}
                    </Text>
                  )}
                  <EventRow event={event} timezone={site.timezone} place={event.lockName} />
                </Fragment>
              ))}
            </Column>
          )}
        </Loaded>
        <Pager {...paged} />
      </Section>
    </>
  );
}

export function SiteActivityScreen(): ReactElement {
  return <SiteScreen title="Activity">{(site) => <SiteActivity site={site} />}</SiteScreen>;
}
