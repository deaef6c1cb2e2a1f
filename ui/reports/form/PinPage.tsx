import { Redirect, router } from 'expo-router';
import { useState } from 'react';

import { formatCoordinates } from '@/core/geo/coordinates';

import { Button } from '../../primitives/Button';
import { PinPicker } from '../../savedLocations/PinPicker';
import { StepPage } from './StepPage';
import { useReportForm } from './useReportForm';

export function PinPage() {
  const { values, setValues } = useReportForm();
  const [position, setPosition] = useState(values.position);
  if (!values.hasType) return <Redirect href="/report" />;
  function savePin() {
    setValues({ position, isPin: true });
    router.back();
  }
  return (
    <StepPage
      title="Where was it?"
      subtitle={position ? formatCoordinates(position) : 'Drag the map under the pin'}
      isScrollable={false}
      button={<Button label="Use this spot" disabled={position === null} onPress={savePin} />}
    >
      <PinPicker initialPosition={values.position} onChange={setPosition} />
    </StepPage>
  );
}
