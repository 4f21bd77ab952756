import { expect, test } from 'vitest';
import { buildStatement } from '../../../dev/bankMessages';
import { insertActiveIban } from '../../../dev/sandbox/ibans/insertActiveIban';
import { findActiveIban } from '../../../server/src/iban/findActiveIban';
import { IBAN } from '../../accountFixtures';
import { createSepaTestServer } from '../../server/createSepaTestServer';
import { COLLECTION_ACCOUNT } from '../../server/railFixtures';
import { createRandom } from '../createRandom';
import { OPTIONS } from '../options';
import { mutateXml } from './mutations';

const server = await createSepaTestServer();

test('a damaged statement is processed or refused, and its import never fails', async () => {
  const random = createRandom(OPTIONS.seed);
  const { profileId } = await server.createHolder();
  await insertActiveIban(server.context, profileId);
  const { iban } = await findActiveIban(server.context.database, profileId);

  for (let index = 0; index < 2 * OPTIONS.inputs; index++) {
    const statement = buildStatement({
      id: `S${index}`,
      iban: COLLECTION_ACCOUNT.iban,
      date: random.drawItem([undefined, undefined, '0000-01-01', '9999-12-31']),
      closingBalance: '10',
      entries: [
        {
          amount: random.drawItem(['10', '-10', '0', '999999999999.99']),
          bankReference: `B${index}`,
          creditorIban: random.drawItem([iban, undefined]),
          debtorIban: IBAN,
          debtorName: 'Marta Ejemplo',
          remittance: `Rent ${index}`,
        },
      ],
    });
    const xml = mutateXml(random, String(statement));

    await expect(
      server.receiveFile(Buffer.from(xml)),
      xml,
    ).resolves.toMatchObject({
      status: expect.toBeOneOf(['processed', 'refused']),
    });
  }
});
