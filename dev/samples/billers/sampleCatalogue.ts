import {
  BILL_COUNTRIES,
  type AmountBounds,
  type BillCountry,
  type BillerCategory,
  type ReferenceFormat,
} from '@orilla/contract/billers';
import type { PartnerBiller } from '@orilla/contract/partner/bills';
import { normalizeSearchText } from '@orilla/contract/text';
import type { Carrier } from '@orilla/contract/topups';
import {
  BRANDS,
  listTownBillers,
  NATIONAL_BILLERS,
  type BillerName,
} from './billerNames';
import { TOWNS } from './towns';

function buildDigitFormat(
  minLength: number,
  maxLength = minLength,
): ReferenceFormat {
  return { characters: 'digits', minLength, maxLength };
}

/** Every format accepts ten digits, so the sandbox page's references fit every biller. */
const REFERENCES: Record<BillerCategory, [label: string, ReferenceFormat]> = {
  electricity: ['Número de suministro', buildDigitFormat(10)],
  gas: ['Número de cliente', buildDigitFormat(8, 11)],
  water: ['Cuenta de servicio', buildDigitFormat(7, 10)],
  internet: ['Número de abonado', buildDigitFormat(6, 10)],
  taxes: ['Código de contribuyente', buildDigitFormat(9, 12)],
  education: ['Código de alumno', buildDigitFormat(5, 10)],
  insurance: [
    'Número de póliza',
    { characters: 'alphanumeric', minLength: 6, maxLength: 14 },
  ],
  other: ['Código de pago', buildDigitFormat(10)],
};

const ENTERED_CATEGORIES: BillerCategory[] = ['education', 'other'];

const BILLER_BOUNDS: Record<BillCountry, AmountBounds> = {
  AR: { minimumAmount: '1000', maximumAmount: '2000000' },
  PE: { minimumAmount: '10', maximumAmount: '5000' },
};

function buildBiller(
  country: BillCountry,
  [name, category]: BillerName,
  region: string,
): PartnerBiller {
  const [referenceLabel, referenceFormat] = REFERENCES[category];
  return {
    id: `sample-${normalizeSearchText(name).replaceAll(' ', '-')}`,
    country,
    name,
    category,
    region: `${region} (muestra)`,
    referenceLabel,
    referenceFormat,
    amountMode: ENTERED_CATEGORIES.includes(category) ? 'entered' : 'fetched',
    ...BILLER_BOUNDS[country],
  };
}

function buildBillers(country: BillCountry): PartnerBiller[] {
  const brands = BRANDS[country];
  let brandIndex = 0;
  const getBrand = (): string => brands[brandIndex++ % brands.length]!;

  const billers = NATIONAL_BILLERS[country].map(name =>
    buildBiller(country, name, 'Todo el país'),
  );
  for (const [province, towns] of Object.entries(TOWNS[country])) {
    for (const town of towns.split(', ')) {
      const names = listTownBillers(country, town, getBrand);
      billers.push(...names.map(name => buildBiller(country, name, province)));
    }
  }
  return billers;
}

/** Invented companies in real towns. */
export const SAMPLE_BILLERS = BILL_COUNTRIES.flatMap(buildBillers);

export const SAMPLE_CARRIERS: Carrier[] = [
  ...['Claro', 'Movistar', 'Personal', 'Tuenti'].map(name => ({
    country: 'AR' as const,
    name,
    minimumAmount: '500',
    maximumAmount: '50000',
    suggestedAmounts: ['2000', '5000', '10000'],
  })),
  ...['Bitel', 'Claro', 'Entel', 'Movistar'].map(name => ({
    country: 'PE' as const,
    name,
    minimumAmount: '3',
    maximumAmount: '200',
    suggestedAmounts: ['10', '20', '50'],
  })),
];
