import type { Site } from '@smart-lock/api';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { refreshQueries } from '../../../lib/queries';
import { phone } from '../../../platform/phone';
import { Loaded, Screen, Tag, useWide, type ScreenProps } from '../../../ui';

export interface SiteProps {
  site: Site;
}

interface SiteScreenProps extends Pick<ScreenProps, 'title' | 'width' | 'back'> {
  children: (site: Site) => ReactNode;
}

/** A page of the console, for the building that the address names. */
export function SiteScreen({ children, width = 'full', back, title }: SiteScreenProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery({ queryKey: ['sites', id], queryFn: () => phone.api.getSite({ params: { id } }) });
  const wide = useWide();
  return (
    <Screen
      title={title}
      width={width}
      caption={query.data?.name}
      back={back ?? (wide ? undefined : `/sites/${id}`)}
      actions={query.data?.lockdown && <Tag label="Lockdown" tone="danger" />}
      onRefresh={refreshQueries}
    >
      <Loaded query={query}>{children}</Loaded>
    </Screen>
  );
}
