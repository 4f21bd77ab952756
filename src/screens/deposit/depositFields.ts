import {
  listDepositFields,
  type DepositField,
} from '@orilla/contract/depositFields';
import type { DepositInstructions } from '@orilla/contract/deposits';
import { i18n } from '../../i18n';

/** Labels the fields in the app's language. */
export function getDepositFields(
  instructions: DepositInstructions,
): DepositField[] {
  return listDepositFields(instructions, name =>
    i18n.t(`deposit:fields.${name}`),
  );
}
