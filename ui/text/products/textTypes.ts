import type { Icon } from 'phosphor-react-native';
import { ArticleIcon } from 'phosphor-react-native/src/icons/Article';
import { BinocularsIcon } from 'phosphor-react-native/src/icons/Binoculars';
import { CloudLightningIcon } from 'phosphor-react-native/src/icons/CloudLightning';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { TornadoIcon } from 'phosphor-react-native/src/icons/Tornado';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';

import type { TextType } from '@/state/text/endpoints';

import { FEATURE_DESCRIPTIONS } from '../../store/featureDescriptions';

interface TextTypeDescription {
  name: string;
  icon: Icon;
  /** How an archive search uses the office. */
  office: 'unused' | 'optional' | 'required';
}

export const TEXT_TYPES: Record<TextType, TextTypeDescription> = {
  discussion: { name: 'Discussions', icon: FEATURE_DESCRIPTIONS.discussion.icon, office: 'optional' },
  statement: { name: 'Statements', icon: FEATURE_DESCRIPTIONS.statement.icon, office: 'optional' },
  outlook: { name: 'Outlooks', icon: FEATURE_DESCRIPTIONS.outlook.icon, office: 'unused' },
  forecastDiscussion: { name: 'Forecast discussions', icon: ArticleIcon, office: 'required' },
  watch: { name: 'Watches', icon: BinocularsIcon, office: 'unused' },
  tornadoWarning: { name: 'Tornado warnings', icon: TornadoIcon, office: 'optional' },
  thunderstormWarning: { name: 'Thunderstorm warnings', icon: CloudLightningIcon, office: 'optional' },
  flashFloodWarning: { name: 'Flash flood warnings', icon: DropIcon, office: 'optional' },
  stormReport: { name: 'Storm reports', icon: FEATURE_DESCRIPTIONS.stormReport.icon, office: 'required' },
  hazardOutlook: { name: 'Hazard outlooks', icon: WarningIcon, office: 'required' },
  publicInformation: { name: 'Public information', icon: InfoIcon, office: 'required' },
};
