import { router } from 'expo-router';
import type { Icon } from 'phosphor-react-native';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';

import { sortCategories } from '@/core/reports/categories';
import { getQueryFailure } from '@/state/api';
import { useAppSelector } from '@/state/hooks';
import { selectLinkedAccount } from '@/state/linkedAccounts/slice';
import { useGetCrowdMenuQuery } from '@/state/reports/menu';
import { selectCrowdMenu } from '@/state/reports/slice';
import type { SpotterReportType } from '@/state/reports/types';

import { SPOTTER_NOTICES } from '../../linkedAccounts/notices';
import { Glyph } from '../../primitives/Glyph';
import { StateView } from '../../primitives/StateView';
import { getCategoryIcon, SPOTTER_TYPES } from '../descriptions';
import type { ReportValues } from './schema';
import { Tile, TileGrid } from './Tiles';

interface TypesProps {
  onChoose: (choice: Partial<ReportValues>) => void;
}

const TITLE = 'What do you see?';
const COLUMN_COUNT = 3;

function TypeTile({ name, icon, onPress }: { name: string; icon: Icon; onPress: () => void }) {
  return <Tile title={name} symbol={<Glyph icon={icon} size={40} color="accent" />} onPress={onPress} />;
}

export function SpotterTypes({ onChoose }: TypesProps) {
  const status = useAppSelector((state) => selectLinkedAccount(state, 'spotter')?.status ?? 'signedOut');
  if (status !== 'active') {
    const label = status === 'restricted' ? 'Open Accounts' : 'Sign in';
    const action = { label, onPress: () => router.push('/accounts') };
    return <StateView icon={UserCircleIcon} {...SPOTTER_NOTICES[status]} action={action} />;
  }
  return (
    <TileGrid title={TITLE} columnCount={COLUMN_COUNT}>
      {Object.entries(SPOTTER_TYPES).map(([type, description]) => (
        <TypeTile
          key={type}
          {...description}
          onPress={() => onChoose({ spotterType: type as SpotterReportType })}
        />
      ))}
    </TileGrid>
  );
}

export function CrowdTypes({ onChoose }: TypesProps) {
  const menu = useAppSelector(selectCrowdMenu);
  const { error, refetch } = useGetCrowdMenuQuery(undefined, {
    skip: menu?.isEnabled,
    refetchOnMountOrArgChange: true,
  });
  const failure = getQueryFailure(error);
  if (menu === null && failure === null) return <StateView title="Loading mPING’s report types" />;
  if (menu === null) {
    return (
      <StateView
        icon={CloudSlashIcon}
        title={failure?.kind === 'offline' ? 'You’re offline' : 'mPING isn’t answering'}
        message="mPING’s report types have to load once. After that you can report without a signal."
        action={{ label: 'Try again', onPress: refetch }}
      />
    );
  }
  if (!menu.isEnabled) {
    return (
      <StateView
        icon={CloudSlashIcon}
        title="mPING is unavailable"
        message="Couplet can’t send reports to mPING right now. You can still report to Spotter Network."
      />
    );
  }
  return (
    <TileGrid title={TITLE} columnCount={COLUMN_COUNT}>
      {sortCategories(menu.categories).map(({ name, options }) => (
        <TypeTile
          key={name}
          name={name}
          icon={getCategoryIcon(name)}
          onPress={() =>
            onChoose({ crowdCategory: name, crowdOption: options.length === 1 ? options[0] : null })
          }
        />
      ))}
    </TileGrid>
  );
}
