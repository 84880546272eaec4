import { registerApp } from '@/components/app/registerApp';
import { createPlatformServices } from '@/services/createPlatformServices';

registerApp(createPlatformServices());
