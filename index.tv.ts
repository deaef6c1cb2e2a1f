import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createTvServices } from '@/services/createTvServices';
import { DeviceRemote } from '@/ui/tv/DeviceRemote';
import { TvRoot } from '@/ui/tv/TvRoot';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');

const services = createTvServices(apiUrl);

registerRootComponent(() => createElement(TvRoot, { services, Remote: DeviceRemote }));
