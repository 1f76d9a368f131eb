import { createId } from '../../src/core/utils/id.util';
import { ControllerClient } from '../controller/controller-client';
import { createControllerAccount } from '../emulators/controller-account';
import { ports } from '../emulators/ports';
import { CONTROLLER_LOGIN } from '../test-logins';
import {
  DOMESTIC_DRIVER,
  EUROPEAN_DRIVER,
  OTHER_DRIVERS,
} from './sample-drivers';
import { seedConversations } from './seed-conversations';
import { seedDriver } from './seed-driver';

/**
 * Fills empty emulators. Only the controller's account is created with admin access;
 * every record passes through the callables or the rules.
 */
export async function seedEmulators(): Promise<void> {
  await createControllerAccount(ports, createId(), CONTROLLER_LOGIN);
  const controller = await ControllerClient.signIn(
    ports,
    CONTROLLER_LOGIN,
    CONTROLLER_LOGIN.name,
  );
  // Calls are sequential because the emulator starts a process for each concurrent one.
  const domesticDriver = await seedDriver(controller, DOMESTIC_DRIVER);
  const europeanDriver = await seedDriver(controller, EUROPEAN_DRIVER);
  await seedConversations(controller, domesticDriver, europeanDriver);
  for (const driver of OTHER_DRIVERS) {
    await seedDriver(controller, driver);
  }
  await controller.close();
}
