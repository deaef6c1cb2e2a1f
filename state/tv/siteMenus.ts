import { getDistanceM } from '@/core/geo/greatCircle';
import { getCountryName, getRegionName } from '@/core/sites/regionNames';
import { formatSiteTitle } from '@/core/sites/sites';
import { formatCount } from '@/core/units';

import { selectPickerItems } from '../sites/pickerItems';
import { showSite } from '../sites/showSite';
import { selectSite } from '../sites/slice';
import type { RootState } from '../store';
import type { TvMenu, TvMenuItem } from './menuTypes';

const NEARBY_SITE_COUNT = 5;

type PickerSite = ReturnType<typeof selectPickerItems>[number];

const getGroupName = (site: PickerSite) =>
  site.country === 'US' ? getRegionName(site) : getCountryName(site.country);

function createSiteItem(state: RootState, site: PickerSite): TvMenuItem {
  return {
    kind: 'choice',
    id: site.id,
    title: formatSiteTitle(site),
    subtitle: site.problem ? `${site.problem} · ${site.description}` : site.description,
    isSelected: site.id === selectSite(state)?.id,
    action: showSite(site),
  };
}

/** The radars around the selected one, then every US state and country. */
export function selectSiteMenu(state: RootState): TvMenu {
  const [sites, selectedSite] = [selectPickerItems(state), selectSite(state)];
  const nearbySites = selectedSite
    ? [...sites]
        .sort((first, second) => getDistanceM(selectedSite, first) - getDistanceM(selectedSite, second))
        .slice(0, NEARBY_SITE_COUNT)
    : [];
  const regionNames = sites.map(getGroupName);
  const regionItems = [...new Set(regionNames)].sort().map((regionName): TvMenuItem => {
    const siteCount = regionNames.filter((name) => name === regionName).length;
    const subtitle = formatCount(siteCount, 'radar');
    return {
      kind: 'link',
      id: regionName,
      title: regionName,
      subtitle,
      route: { name: 'region', regionName },
    };
  });
  return {
    title: 'Choose a radar',
    items: [...nearbySites.map((site) => createSiteItem(state, site)), ...regionItems],
  };
}

export function selectRegionMenu(state: RootState, regionName: string): TvMenu {
  const sites = selectPickerItems(state)
    .filter((site) => getGroupName(site) === regionName)
    .sort(
      (first, second) =>
        Number(first.isMinor) - Number(second.isMinor) || first.name.localeCompare(second.name),
    );
  return { title: regionName, items: sites.map((site) => createSiteItem(state, site)) };
}
