import { SignpostIcon } from 'phosphor-react-native/src/icons/Signpost';

import { Page } from '../primitives/Page';
import { returnToMap } from '../primitives/Sheet';
import { StateView } from '../primitives/StateView';

export function NotFoundPage() {
  return (
    <Page title="Link not found">
      <StateView
        icon={SignpostIcon}
        title="This link leads nowhere"
        message="It may be incomplete, or made for another version of Couplet."
        action={{ label: 'Open the map', onPress: returnToMap }}
      />
    </Page>
  );
}
