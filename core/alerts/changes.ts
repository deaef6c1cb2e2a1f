import { formatTime, type TimeDisplay } from '../time';
import type { UnitSystem } from '../units';
import { describeHazards, formatHazardValue } from './hazards';
import type { AlertFields, Hazards } from './types';

const MIN_REPORTED_AREA_CHANGE = 0.05;

export interface AlertUpdate {
  verb: 'Upgraded' | 'Downgraded' | 'Updated';
  changes: string[];
}

function describeHazardChanges(previous: Hazards, current: Hazards, units: UnitSystem): string[] {
  const getValuesByLabel = (hazards: Hazards) =>
    new Map(describeHazards(hazards, units).map((hazard) => [hazard.label, formatHazardValue(hazard)]));
  const [previousValues, currentValues] = [getValuesByLabel(previous), getValuesByLabel(current)];
  return [...new Set([...currentValues.keys(), ...previousValues.keys()])].flatMap((label) => {
    const [before, after] = [previousValues.get(label), currentValues.get(label)];
    if (before === after) return [];
    if (!after) return `${label} no longer listed`;
    return before ? `${label} now ${after}, was ${before}` : `${label} now ${after}`;
  });
}

function describeAreaChange(areaRatio: number | null): string[] {
  if (areaRatio === null || Math.abs(areaRatio - 1) < MIN_REPORTED_AREA_CHANGE) return [];
  return [`Area ${areaRatio < 1 ? 'reduced' : 'expanded'} by ${Math.round(Math.abs(areaRatio - 1) * 100)}%`];
}

/** Returns null for an alert that has not been updated. */
export function describeUpdate(
  alert: AlertFields,
  units: UnitSystem,
  display: TimeDisplay,
): AlertUpdate | null {
  const { previous, hazards } = alert;
  if (!previous) {
    const isUpdated = alert.issued !== alert.firstIssued;
    return isUpdated
      ? { verb: 'Updated', changes: ['The earlier version is not available to compare'] }
      : null;
  }
  const levelChange = alert.threatLevel - previous.threatLevel;
  const changes = [];
  if (hazards.damageThreat !== previous.hazards.damageThreat) {
    const direction = levelChange > 0 ? 'raised' : 'lowered';
    const threat = hazards.damageThreat?.toLowerCase();
    changes.push(threat ? `Damage threat ${direction} to ${threat}` : 'Damage threat removed');
  }
  changes.push(
    ...describeHazardChanges(previous.hazards, hazards, units),
    ...describeAreaChange(previous.areaRatio),
  );
  if (alert.expires !== previous.expires) {
    const isExtended = Date.parse(alert.expires) > Date.parse(previous.expires);
    changes.push(`${isExtended ? 'Extended' : 'Shortened'} to ${formatTime(alert.expires, display)}`);
  }
  return {
    verb: levelChange > 0 ? 'Upgraded' : levelChange < 0 ? 'Downgraded' : 'Updated',
    changes: changes.length > 0 ? changes : ['No change to the hazards or the end time'],
  };
}
