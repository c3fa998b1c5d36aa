import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { IconName } from '../components/Icon';
import type { ScreenName, ScreenProps } from '../screens/routes';
import type { Role, PermissionKey } from '../services/generated/api';
import type { Tone } from '../theme/colors';

interface ScreenDefinition<Name extends ScreenName> {
  component: ComponentType<ScreenProps<Name>>;
  /** Any one of these opens the screen. Omitted for a screen that everyone may open. */
  permissions?: PermissionKey[];
  /** Shows the screen as a tab, or otherwise as a tile on Home. */
  entry?: { label: string; icon: IconName; selectedIcon?: IconName; tone: Tone };
  /** Limits the tile to one role, for a screen that is of no use to the others. */
  tileRole?: Role;
  options?: NativeStackNavigationOptions;
}

export type ScreenTable<Names extends ScreenName> = { [Name in Names]: ScreenDefinition<Name> };
