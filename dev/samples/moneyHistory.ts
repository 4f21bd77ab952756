import { buildSamplePayee } from './buildSamplePayee';
import {
  exchangeMoney,
  receiveMoney,
  sendMoney,
  withdrawMoney,
} from './moneyActions';
import type { SampleHistory } from './SampleEvent';

const LUCIA_EMPLOYER = 'Estudio Ejemplo SL';
const LUCIA_MOTHER = {
  ...buildSamplePayee('Marta Ejemplo', 'ARS'),
  nickname: 'Mamá',
};
const LUCIA_BROTHER = buildSamplePayee('Tomás Ejemplo', 'ARS');
const LUCIA_LANDLORD = buildSamplePayee('Alquileres Muestra', 'EUR');
const MATEO_FATHER = buildSamplePayee('Julio Muestra', 'PEN');
const MATEO_BANK_ACCOUNT = buildSamplePayee('Mateo Muestra', 'EUR');
const MATEO_SAVINGS = buildSamplePayee('Savings wallet', 'USDT');
const SOFIA_RESIDENCE = buildSamplePayee('Residenza Esempio', 'EUR');

export const MONEY_HISTORY: SampleHistory = {
  lucia: [
    [97, receiveMoney('2140', 'EUR', LUCIA_EMPLOYER)],
    [95, withdrawMoney('890', LUCIA_LANDLORD)],
    [94, sendMoney('560000', LUCIA_MOTHER, 'EUR')],
    [81, exchangeMoney('400', 'EUR', 'USDT')],
    [66, receiveMoney('2140', 'EUR', LUCIA_EMPLOYER)],
    [64, withdrawMoney('890', LUCIA_LANDLORD)],
    [62, sendMoney('600000', LUCIA_MOTHER, 'EUR')],
    [48, receiveMoney('48', 'USDC')],
    [36, receiveMoney('2140', 'EUR', LUCIA_EMPLOYER)],
    [34, withdrawMoney('890', LUCIA_LANDLORD)],
    [33, sendMoney('720000', LUCIA_MOTHER, 'EUR')],
    [21, exchangeMoney('600', 'EUR', 'USDT')],
    [15, sendMoney('120000', LUCIA_BROTHER, 'EUR', 'reversed')],
    [6, receiveMoney('2215.40', 'EUR', LUCIA_EMPLOYER)],
    [4, withdrawMoney('890', LUCIA_LANDLORD)],
    [3, receiveMoney('64300', 'ARS', 'Tomás Ejemplo')],
    [1, sendMoney('640000', LUCIA_MOTHER, 'EUR')],
  ],
  mateo: [
    [88, receiveMoney('2400', 'USDT')],
    [86, exchangeMoney('1500', 'USDT', 'EUR')],
    [85, withdrawMoney('1200', MATEO_BANK_ACCOUNT)],
    [73, sendMoney('1500', MATEO_FATHER, 'USDT')],
    [57, receiveMoney('1850', 'USDC')],
    [52, exchangeMoney('1400', 'USDC', 'EUR')],
    [51, withdrawMoney('1100', MATEO_BANK_ACCOUNT)],
    [40, receiveMoney('950', 'PEN', 'Editorial Ejemplo SAC')],
    [27, receiveMoney('2725.5', 'USDT')],
    [19, withdrawMoney('800', MATEO_SAVINGS)],
    [9, sendMoney('1800', MATEO_FATHER, 'USDT')],
    [2, receiveMoney('640', 'USDT')],
  ],
  sofia: [
    [70, receiveMoney('900000', 'ARS', 'Elena Prueba')],
    [69, exchangeMoney('800000', 'ARS', 'EUR')],
    [67, withdrawMoney('380', SOFIA_RESIDENCE)],
    [39, receiveMoney('850000', 'ARS', 'Elena Prueba')],
    [38, exchangeMoney('820000', 'ARS', 'EUR')],
    [37, withdrawMoney('380', SOFIA_RESIDENCE)],
    [8, receiveMoney('1250', 'EUR', 'Borsa di Studio Esempio')],
    [7, withdrawMoney('380', SOFIA_RESIDENCE)],
  ],
};
