import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createDeviceBilling } from '@/services/billing/deviceBilling';
import { createDeviceServices } from '@/services/createDeviceServices';
import { createDeviceFileStore } from '@/services/fileStore';
import { registerCar } from '@/ui/car/registerCar';
import { DatePicker } from '@/ui/primitives/DatePicker';
import { Root } from '@/ui/root/Root';
import { registerWidgets } from '@/ui/widgets/native/registerWidgets';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const services = createDeviceServices(apiUrl, createDeviceBilling(apiUrl), createDeviceFileStore('weather'));
const host = { services, DatePicker, widgets: registerWidgets({ services, DatePicker }) };

registerCar(services);
void preventAutoHideAsync();
registerRootComponent(() => createElement(Root, { host }));
