import { z } from 'zod';
import { Decimal } from '../amount';
import { parseDecimalInput, type ParsedAmount } from '../amountInput';

/** Three decimals can be read as a group of thousands, and four cannot. */
function toUnambiguousText(amount: string): string {
  return new Decimal(amount).toFixed().replace(/\.\d{3}$/, '$&0');
}

function getIssueMessage(parsed: ParsedAmount, decimalPlaces: number): string {
  if (parsed.status === 'ambiguous') {
    return `This could mean two numbers. Write ${parsed.candidates.map(toUnambiguousText).join(' or ')}`;
  }
  if (parsed.status === 'invalid' && parsed.error === 'too_many_decimals') {
    return `Use at most ${decimalPlaces} decimals`;
  }
  if (parsed.status === 'invalid' && parsed.error === 'too_large') {
    return 'This number is too large';
  }
  return 'Enter a number above zero, such as 1,500.50 or 1.500,50';
}

/** Parses a positive number, typed with a decimal point or a decimal comma, to a decimal string. */
export function createTypedDecimalSchema(
  decimalPlaces: number,
): z.ZodType<string, string> {
  return z.string('Enter a number').transform((text, context) => {
    const parsed = parseDecimalInput(text, decimalPlaces);
    if (parsed.status === 'valid' && new Decimal(parsed.amount).gt('0')) {
      return new Decimal(parsed.amount).toFixed();
    }
    context.addIssue({
      code: 'custom',
      message: getIssueMessage(parsed, decimalPlaces),
    });
    return z.NEVER;
  });
}
