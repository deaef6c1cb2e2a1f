import { Redirect, router } from 'expo-router';
import { FirstAidIcon } from 'phosphor-react-native/src/icons/FirstAid';
import { HouseLineIcon } from 'phosphor-react-native/src/icons/HouseLine';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { Keyboard } from 'react-native';

import { DESTINATION_NAMES, MAX_NOTES_LENGTH } from '@/core/reports/rules';

import { Banner } from '../../primitives/Banner';
import { Button } from '../../primitives/Button';
import { Card } from '../../primitives/Card';
import { Columns } from '../../primitives/Columns';
import { FormField } from '../../primitives/FormField';
import { ListRow } from '../../primitives/ListRow';
import { Section } from '../../primitives/Section';
import { Toggle } from '../../primitives/Toggle';
import { SPOTTER_TYPES } from '../descriptions';
import { LocationRow } from './LocationRow';
import { CrowdOptionField, HailSizeField, WindSpeedField } from './MagnitudeFields';
import { StepPage } from './StepPage';
import { TimeRow } from './TimeRow';
import { useReportForm } from './useReportForm';

const IMPACTS = [
  { name: 'hasDamage', label: 'Damage', icon: HouseLineIcon },
  { name: 'hasInjury', label: 'Injuries', icon: FirstAidIcon },
] as const;

function SpotterFields() {
  const { form, values, setValues } = useReportForm();
  return (
    <>
      <Section>
        {IMPACTS.map(({ name, label, icon }) => (
          <ListRow
            key={name}
            title={label}
            icon={icon}
            control={
              <Toggle label={label} value={values[name]} onChange={(value) => setValues({ [name]: value })} />
            }
          />
        ))}
      </Section>
      <Card>
        <FormField
          multiline
          control={form.control}
          name="notes"
          label="Notes"
          placeholder="Direction, distance, movement"
          characterLimit={MAX_NOTES_LENGTH}
        />
      </Card>
    </>
  );
}

export function DetailsPage() {
  const { form, values, errors } = useReportForm();
  if (!values.hasType) return <Redirect href="/report" />;
  const isSpotter = values.target === 'spotter';
  const spotterType = isSpotter ? values.spotterType : null;
  const hasMagnitude = !isSpotter || spotterType === 'hail' || spotterType === 'wind';
  // The field with the error can be scrolled out of view.
  const firstError = Object.values(errors)[0]?.message;
  const openReview = form.handleSubmit(() => {
    Keyboard.dismiss();
    router.push('/report/review');
  });
  const sighting = (
    <Section footer={isSpotter ? undefined : 'mPING doesn’t take notes.'}>
      <TimeRow />
      <LocationRow />
    </Section>
  );
  return (
    <StepPage
      title={spotterType ? SPOTTER_TYPES[spotterType].name : values.crowdCategory}
      subtitle={`To ${DESTINATION_NAMES[values.target]}`}
      banner={firstError && <Banner tone="danger" icon={WarningCircleIcon} title={firstError} />}
      button={<Button label="Review" onPress={() => void openReview()} />}
    >
      <Columns
        first={
          <>
            {spotterType === 'hail' && <HailSizeField />}
            {spotterType === 'wind' && <WindSpeedField />}
            {!isSpotter && <CrowdOptionField />}
            {!hasMagnitude && sighting}
          </>
        }
        second={
          <>
            {hasMagnitude && sighting}
            {isSpotter && <SpotterFields />}
          </>
        }
      />
    </StepPage>
  );
}
