import type {
  AccountProblem,
  ParsedAccount,
} from '@orilla/contract/accounts/account';
import { parseAccount } from '@orilla/contract/accounts/parseAccount';
import Clipboard from '@react-native-clipboard/clipboard';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import TextField from '../../components/TextField';
import type { BeneficiaryFormControl } from '../../hooks/beneficiaries/useBeneficiaryForm';
import { spacing } from '../../theme';
import { showToast } from '../../utils/showToast';
import AccountSummary from './AccountSummary';
import ScanButton from './ScanButton';

/** A correct account has these problems while it is partly typed. */
const PARTIAL_INPUT_PROBLEMS: AccountProblem[] = [
  'empty',
  'unrecognized',
  'iban_length',
  'digit_count',
  'cci_checksum',
  'evm_format',
  'tron_checksum',
];

interface AccountFieldProps {
  control: BeneficiaryFormControl;
  parsedAccount: ParsedAccount;
  onNameFound(name: string): void;
}

export default function AccountField({
  control,
  parsedAccount,
  onNameFound,
}: AccountFieldProps): ReactElement {
  const { t } = useTranslation('beneficiaries');
  const { field, fieldState } = useController({ control, name: 'accountText' });
  const [isInputComplete, setIsInputComplete] = useState(false);

  function getErrorText(): string | undefined {
    if (parsedAccount.status === 'valid') {
      return undefined;
    }
    const { problem } = parsedAccount;
    const isVisible =
      fieldState.invalid ||
      isInputComplete ||
      !PARTIAL_INPUT_PROBLEMS.includes(problem);
    return isVisible ? t(`problems.${problem}`) : undefined;
  }

  function handleChangeText(text: string): void {
    const isPasted = text.length - field.value.length > 1;
    setIsInputComplete(isPasted || (isInputComplete && text !== ''));
    field.onChange(text);
  }

  function replaceText(text: string): void {
    setIsInputComplete(true);
    field.onChange(text);
    const parsed = parseAccount(text);
    if (parsed.status === 'valid' && parsed.name) {
      onNameFound(parsed.name);
    }
  }

  async function pasteText(): Promise<void> {
    const text = await Clipboard.getString().catch(() => '');
    if (text) {
      replaceText(text.trim());
    } else {
      showToast({ tone: 'info', title: t('account.nothingToPaste') });
    }
  }

  return (
    <>
      <TextField
        ref={field.ref}
        label={t('account.label')}
        placeholder={t('account.placeholder')}
        error={getErrorText()}
        value={field.value}
        onChangeText={handleChangeText}
        onBlur={() => setIsInputComplete(field.value !== '')}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
      />
      <View style={styles.actions}>
        <Button
          label={t('account.paste')}
          icon="content-paste"
          variant="secondary"
          onPress={pasteText}
          style={styles.action}
        />
        <ScanButton onScan={replaceText} style={styles.action} />
      </View>
      {parsedAccount.status === 'valid' && (
        <AccountSummary parsedAccount={parsedAccount} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
