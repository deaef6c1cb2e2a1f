import { Fragment, memo } from 'react';

import { reflowText } from '@/core/alerts/text';
import type { Alert } from '@/state/alerts/types';

import { Card } from '../primitives/Card';
import { Chip } from '../primitives/Chip';
import { Text } from '../primitives/Text';
import { useAlertText } from './useAlertText';

export const AlertText = memo(function AlertText({ alert }: { alert: Alert }) {
  const { text, emptyMessage, retry } = useAlertText(alert);
  const paragraphs = reflowText(text);
  return (
    <>
      <Card>
        <Text role="heading" variant="section" color="textSecondary">
          Full text
        </Text>
        <Text selectable testID="alert-text">
          {paragraphs.length === 0 && emptyMessage}
          {paragraphs.map(({ label, body }, index) => (
            <Fragment key={index}>
              {index > 0 && '\n\n'}
              {label !== '' && <Text variant="bodyStrong">{label}: </Text>}
              {body}
            </Fragment>
          ))}
        </Text>
        {retry && <Chip label="Retry" onPress={retry} />}
      </Card>
      {alert.areaNames !== '' && (
        <Card>
          <Text role="heading" variant="section" color="textSecondary">
            Areas
          </Text>
          <Text selectable>{alert.areaNames}</Text>
        </Card>
      )}
    </>
  );
});
