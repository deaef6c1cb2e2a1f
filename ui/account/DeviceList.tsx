import { AndroidLogoIcon } from 'phosphor-react-native/src/icons/AndroidLogo';
import { AppleLogoIcon } from 'phosphor-react-native/src/icons/AppleLogo';
import { DevicesIcon } from 'phosphor-react-native/src/icons/Devices';
import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { ACCOUNT_RULES } from '@/core/billing/entitlement';
import { formatTime } from '@/core/time';
import type { AccountDevice } from '@/services/account/AccountClient';
import { useListDevicesQuery, useRemoveDeviceMutation } from '@/state/account/devices';
import { selectAccountStatus } from '@/state/account/slice';
import { getQueryFailure } from '@/state/api';
import { useAppSelector } from '@/state/hooks';
import { selectTimeDisplay } from '@/state/settings';
import { useColors } from '@/theme/ThemeContext';

import { ConfirmDialog } from '../primitives/ConfirmDialog';
import { IconButton } from '../primitives/IconButton';
import { ListRow } from '../primitives/ListRow';
import { Section } from '../primitives/Section';
import { FailureBanner } from './FailureBanner';

const PLATFORMS = {
  ios: { name: 'iOS', icon: AppleLogoIcon },
  android: { name: 'Android', icon: AndroidLogoIcon },
};

export function DeviceList() {
  const timeDisplay = useAppSelector(selectTimeDisplay);
  const {
    data: devices,
    error,
    isFetching,
    refetch,
  } = useListDevicesQuery(useAppSelector(selectAccountStatus));
  const [removeDevice, removal] = useRemoveDeviceMutation();
  const [deviceToRemove, setDeviceToRemove] = useState<AccountDevice | null>(null);
  const progress = <ActivityIndicator aria-label="Working" color={useColors().accent} />;

  function renderControl(device: AccountDevice) {
    if (device.isCurrent) return undefined;
    if (removal.isLoading && removal.originalArgs === device.id) return progress;
    return (
      <IconButton
        icon={MinusCircleIcon}
        label={`Remove ${device.name}`}
        variant="plain"
        color="danger"
        onPress={() => setDeviceToRemove(device)}
      />
    );
  }

  return (
    <>
      <FailureBanner failure={getQueryFailure(removal.error)} />
      <Section title={devices ? `Devices · ${devices.length} of ${ACCOUNT_RULES.maxDeviceCount}` : 'Devices'}>
        {!devices && isFetching && <ListRow title="Loading devices" leading={progress} />}
        {!devices && !isFetching && <ListRow title="Your devices could not be loaded" icon={DevicesIcon} />}
        {devices?.length === 0 && (
          <ListRow
            title="No devices yet"
            subtitle="They appear here once Tier 2 is shared"
            icon={DevicesIcon}
          />
        )}
        {devices?.map((device) => (
          <ListRow
            key={device.id}
            title={device.name}
            subtitle={`${PLATFORMS[device.platform].name} · ${
              device.isCurrent
                ? 'This device'
                : `Added ${formatTime(device.registeredAt, timeDisplay, 'date')}`
            }`}
            subtitleColor={device.isCurrent ? 'accent' : undefined}
            icon={PLATFORMS[device.platform].icon}
            control={renderControl(device)}
          />
        ))}
      </Section>
      {!isFetching && <FailureBanner failure={getQueryFailure(error)} onRetry={() => void refetch()} />}
      <ConfirmDialog
        isDestructive
        isVisible={deviceToRemove !== null}
        title={`Remove ${deviceToRemove?.name}?`}
        message="It is signed out, and your account stops sharing Tier 2 with it."
        confirmLabel="Remove device"
        onConfirm={() => {
          if (deviceToRemove) void removeDevice(deviceToRemove.id);
          setDeviceToRemove(null);
        }}
        onCancel={() => setDeviceToRemove(null)}
      />
    </>
  );
}
