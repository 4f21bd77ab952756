import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Text, { type TextProps } from './Text';

export default function HiddenBalance({
  variant,
  color,
  align,
  style,
}: TextProps): ReactElement {
  const { t } = useTranslation('common');

  return (
    <Text
      aria-label={t('spokenAmount.hidden')}
      variant={variant}
      color={color}
      align={align}
      style={style}
    >
      ••••
    </Text>
  );
}
