import type { BillCountry, BillerCategory } from '@orilla/contract/billers';

export type BillerName = [name: string, category: BillerCategory];

/** The first of each country is the one that the sandbox page and the tests name. */
export const NATIONAL_BILLERS = {
  AR: [
    ['Energía del Ceibo', 'electricity'],
    ['Gas Pampero', 'gas'],
    ['Aguas del Ombú', 'water'],
    ['Hornero Fibra', 'internet'],
    ['Rentas Federales del Sur', 'taxes'],
    ['Universidad Abierta Jacarandá', 'education'],
    ['Seguros Ñandú', 'insurance'],
    ['Expensas Zaguán', 'other'],
  ],
  PE: [
    ['Energía Cantuta', 'electricity'],
    ['Gas Huarango', 'gas'],
    ['Aguas del Puquial', 'water'],
    ['Tunki Fibra', 'internet'],
    ['Tributos del Altiplano', 'taxes'],
    ['Universidad Abierta Queñual', 'education'],
    ['Seguros Vicuña', 'insurance'],
    ['Condominios Zaguán', 'other'],
  ],
} satisfies Record<BillCountry, [BillerName, ...BillerName[]]>;

/** Native plants and birds, which stand in for brand names. */
export const BRANDS: Record<BillCountry, string[]> = {
  AR: 'Aguaribay Caldén Lapacho Chañar Tero Zorzal Arrayán Timbó Calandria Piquillín Benteveo Irupé Coihue Mburucuyá Cardón Chingolo Espinillo'.split(
    ' ',
  ),
  PE: 'Molle Ichu Totora Lúcuma Amancay Quishuar Parihuana Aguaje Capulí Huallata Muña Cuculí Shihuahuaco Retama Chachacomo Zarcillo Pisonay'.split(
    ' ',
  ),
};

const LOCAL_TERMS = {
  AR: { sewerage: 'Cloacas', property: 'Inmobiliario', fees: 'Expensas' },
  PE: {
    sewerage: 'Alcantarillado',
    property: 'Predial',
    fees: 'Mantenimiento',
  },
};

/** `getBrand` returns another brand at each call. */
export function listTownBillers(
  country: BillCountry,
  town: string,
  getBrand: () => string,
): BillerName[] {
  const { sewerage, property, fees } = LOCAL_TERMS[country];
  return [
    [`Energía ${getBrand()} de ${town}`, 'electricity'],
    [`Cooperativa Eléctrica ${getBrand()} de ${town}`, 'electricity'],
    [`Gas ${getBrand()} ${town}`, 'gas'],
    [`Distribuidora de Gas ${getBrand()} de ${town}`, 'gas'],
    [`Aguas ${getBrand()} de ${town}`, 'water'],
    [`${getBrand()} Agua y ${sewerage} ${town}`, 'water'],
    [`${getBrand()} Net ${town}`, 'internet'],
    [`Cable ${getBrand()} ${town}`, 'internet'],
    [`Impuesto ${property} Comarca de ${town}`, 'taxes'],
    [`Tasa Vehicular Comarca de ${town}`, 'taxes'],
    [`Colegio ${getBrand()} de ${town}`, 'education'],
    [`Instituto Superior ${getBrand()} de ${town}`, 'education'],
    [`Jardín ${getBrand()} de ${town}`, 'education'],
    [`${getBrand()} Seguros ${town}`, 'insurance'],
    [`Mutual de Salud ${getBrand()} de ${town}`, 'insurance'],
    [`${fees} Torres ${getBrand()} ${town}`, 'other'],
  ];
}
