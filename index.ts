import { registerRootComponent } from 'expo';

import { createRootComponent } from '@/createRootComponent';
import { reconcileOnDelivery } from '@/lib/reminders/reconcileOnDelivery';
import { createNativeServices } from '@/platform/createNativeServices';

const services = createNativeServices();

reconcileOnDelivery(services);
registerRootComponent(createRootComponent(services));
