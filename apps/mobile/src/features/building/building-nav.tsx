import { usePathname } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { Column, NavItem, space, Text } from '../../ui';
import { useSites } from './queries';
import { SECTIONS } from './sections';

/** The console's part of the sidebar. Someone who runs no building never sees it. */
export function BuildingNav(): ReactElement | null {
  const sites = useSites().data ?? [];
  const path = usePathname();
  const site = sites.find(({ id }) => path.startsWith(`/sites/${id}`)) ?? sites[0];
  if (!site) return null;
  return (
    <Column gap="none">
      <Text variant="caption" numberOfLines={1} style={{ padding: space.md }}>
        {site.name}
      </Text>
      {SECTIONS.map((section) => (
        <NavItem
          key={section.label}
          label={section.label}
          icon={section.icon}
          href={`/sites/${site.id}${section.path}`}
          exact={section.path === ''}
        />
      ))}
      <NavItem label="All buildings" icon={Building} href="/sites" exact />
    </Column>
  );
}
