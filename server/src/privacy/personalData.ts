import { sql } from 'kysely';
import type { Tables } from '../database/tables';
import { releaseUnreceivedKeys } from '../incoming/releaseUnreceivedKeys';
import { eraseCounterparty } from '../instantTransfers/eraseCounterparty';
import type { TablePolicy, UntypedPolicy } from './TablePolicy';

/** A name with a dot belongs to another schema than the server's. */
type ServerTable = Exclude<keyof Tables, `${string}.${string}`>;
type Policies = { [Table in ServerTable]: TablePolicy<Tables, Table> };

/** Secrets, and copies of what other tables export. */
const INTERNAL = { erasure: 'delete' } as const;
/** Ids, amounts, times and keyed hashes, which name nobody once the profile is blank. */
const IDS_ONLY = { erasure: 'keep' } as const;
/** Encrypted, and purged by a job after `RETENTION_YEARS`. */
const RETAINED = { erasure: 'keep' } as const;
/** Addresses and transactions of a public blockchain, with no name attached. */
const PUBLIC_CHAIN_DATA = { erasure: 'keep' } as const;
const NO_HOLDER_DATA = { erasure: 'keep' } as const;

/**
 * Every table of the database. It drives the export, the sealed record and the erasure, which
 * runs in this order: list a table before those that it references.
 */
const PERSONAL_DATA: Policies = {
  // Sign-in and security
  exportGrants: IDS_ONLY,
  sessions: {
    exported: ['id', 'deviceName', 'createdAt', 'lastUsedAt'],
    erasure: 'delete',
  },
  securityEvents: {
    exported: ['id', 'type', 'deviceName', 'createdAt'],
    erasure: 'delete',
  },
  // The contacts and photos of a recovery request may be a third party's.
  recoveries: { exported: ['id', 'status', 'createdAt'], erasure: 'delete' },
  pins: INTERNAL,
  pinResets: INTERNAL,
  lockCodes: INTERNAL,
  oneTimeCodes: IDS_ONLY,
  rateLimits: IDS_ONLY,

  // Identity
  profiles: {
    ownerColumn: 'id',
    exported: [
      'id',
      'fullName',
      'birthDate',
      'email',
      'phone',
      'residenceCountry',
      'homeCountry',
      'kycStatus',
      'displayCurrency',
      'locale',
      'locationConsentAt',
      'deletionRequestedAt',
      'createdAt',
    ],
    isSealed: true,
    erasure: {
      blank: {
        // The column is unique, and nobody can sign in with an id.
        email: sql`id::text`,
        fullName: '',
        birthDate: '1900-01-01',
        phone: '',
        residenceCountry: '',
        homeCountry: '',
        kycStatus: 'none',
        kycRejectReason: null,
        locationConsentAt: null,
      },
    },
  },
  holderSearchTerms: INTERNAL,
  kycChecks: {
    exported: [
      'id',
      'status',
      'rejectReason',
      'locationCountry',
      'passportImageId',
      'selfieImageId',
      'createdAt',
      'reviewedAt',
    ],
    isSealed: true,
    erasure: 'delete',
  },
  // The photos of `kycChecks` join both archives as JPEG files.
  identityImages: { erasure: 'delete' },

  // The holder's account numbers
  ibans: {
    exported: ['id', 'iban', 'bic', 'status', 'locationCountry', 'createdAt'],
    isSealed: true,
    erasure: { blank: { iban: null, bic: null, locationCountry: '' } },
  },
  localAccounts: {
    exported: ['currency', 'accountRef', 'alias', 'bankName', 'holderName'],
    isSealed: true,
    erasure: 'delete',
  },
  depositReferences: {
    exported: ['reference'],
    isSealed: true,
    erasure: 'delete',
  },
  // An address stays watched, and is never given to another holder.
  depositAddresses: {
    exported: ['network', 'address'],
    isSealed: true,
    erasure: { blank: { profileId: null } },
  },

  // Money
  wallets: {
    exported: ['id', 'currency', 'balance', 'heldAmount'],
    erasure: 'keep',
  },
  walletRestrictions: {
    exported: ['id', 'currency', 'status', 'message', 'startsAt', 'endedAt'],
    erasure: 'delete',
  },
  transactions: {
    exported: [
      'id',
      'type',
      'status',
      'amount',
      'currency',
      'counterparty',
      'externalRef',
      'failureReason',
      'exchangeId',
      'createdAt',
      'completedAt',
    ],
    erasure: { blank: { counterparty: null } },
  },
  balanceLetters: {
    exported: ['id', 'iban', 'balances', 'createdAt', 'expiresAt'],
    erasure: 'delete',
  },
  rateAlerts: {
    exported: ['id', 'base', 'counter', 'direction', 'targetRate'],
    erasure: 'delete',
  },
  journalEntries: IDS_ONLY,
  idempotencyKeys: INTERNAL,
  quotes: IDS_ONLY,
  exchanges: IDS_ONLY,
  checkouts: INTERNAL,
  incomingDeposits: { erasure: releaseUnreceivedKeys },
  suspenseItems: {
    erasure: {
      blank: { counterparty: null, senderAccount: null, description: null },
    },
  },

  // Payments
  outgoingPayments: IDS_ONLY,
  outgoingPaymentEvents: IDS_ONLY,
  payouts: { exported: ['id', 'beneficiaryId'], erasure: 'delete' },
  beneficiaries: {
    exported: [
      'id',
      'name',
      'nickname',
      'kind',
      'accountRef',
      'currency',
      'country',
      'network',
      'taxId',
      'bankName',
      'createdAt',
      'removedAt',
    ],
    erasure: 'delete',
  },
  billPayments: {
    exported: ['id', 'billerId', 'customerRef', 'invoiceNumber'],
    erasure: 'delete',
  },
  savedBills: {
    exported: ['id', 'billerId', 'customerRef', 'nickname'],
    erasure: 'delete',
  },
  planRuns: {
    exported: [
      'id',
      'planId',
      'dueDate',
      'lines',
      'cost',
      'fundingCurrency',
      'transactionIds',
      'stopReason',
      'createdAt',
    ],
    erasure: 'delete',
  },
  plans: {
    exported: [
      'id',
      'currency',
      'items',
      'fundingCurrency',
      'costCap',
      'schedule',
      'dueDate',
    ],
    erasure: 'delete',
  },
  topups: { exported: ['id', 'phone', 'carrier'], erasure: 'delete' },

  // Getting paid, and public links
  // A released username stays reserved, with no owner, until a job purges it.
  usernames: {
    exported: ['id', 'username', 'releasedAt'],
    erasure: { blank: { profileId: null } },
  },
  instantTransfers: { erasure: eraseCounterparty },
  paymentRequests: {
    exported: [
      'id',
      'amount',
      'currency',
      'network',
      'note',
      'transactionId',
      'createdAt',
      'expiresAt',
      'revokedAt',
    ],
    erasure: 'delete',
  },
  arrivalRules: {
    exported: ['currency', 'targetCurrency', 'percent'],
    erasure: 'delete',
  },
  trackingLinks: {
    exported: ['id', 'transactionId', 'expiresAt'],
    erasure: 'delete',
  },

  // Cards. Their rows stay, so that a late clearing or refund still posts.
  cards: {
    exported: [
      'id',
      'program',
      'status',
      'last4',
      'fundingCurrency',
      'deliveryAddress',
      'monthlyLimit',
      'createdAt',
    ],
    erasure: {
      blank: {
        expiry: null,
        deliveryAddress: sql`(delivery_address || '{"line1": "-", "city": "-", "postalCode": "-"}')`,
      },
    },
  },
  cardPayments: {
    exported: [
      'id',
      'cardId',
      'merchant',
      'channel',
      'merchantAmount',
      'merchantCurrency',
      'declineReason',
    ],
    erasure: {
      blank: { merchant: { name: '-', country: 'ZZ', categoryCode: '0000' } },
    },
  },
  cardEvents: IDS_ONLY,

  // Messages
  notices: {
    exported: ['id', 'kind', 'params', 'createdAt'],
    erasure: 'delete',
  },
  ticketMessages: {
    exported: ['id', 'ticketId', 'author', 'body', 'createdAt'],
    erasure: 'delete',
  },
  tickets: {
    exported: ['id', 'topic', 'status', 'deviceModel', 'createdAt'],
    erasure: 'delete',
  },

  // Rails
  partnerEvents: IDS_ONLY,
  bankFiles: RETAINED,
  sepaPayouts: IDS_ONLY,
  sepaBookings: IDS_ONLY,
  sepaBalances: NO_HOLDER_DATA,
  chainCursors: NO_HOLDER_DATA,
  chainSightings: PUBLIC_CHAIN_DATA,
  chainTransfers: PUBLIC_CHAIN_DATA,
  chainAttempts: PUBLIC_CHAIN_DATA,
  chainAlerts: PUBLIC_CHAIN_DATA,
  unsweptBalances: PUBLIC_CHAIN_DATA,

  // Operations
  sealedRecords: RETAINED,
  auditEntries: IDS_ONLY,
  approvals: IDS_ONLY,
  staffMembers: NO_HOLDER_DATA,
  staffSessions: NO_HOLDER_DATA,
  prices: NO_HOLDER_DATA,
  priceHistory: NO_HOLDER_DATA,
  treasuryPriceChanges: NO_HOLDER_DATA,
  treasuryTrades: NO_HOLDER_DATA,
  dailyVolumes: NO_HOLDER_DATA,
  billers: NO_HOLDER_DATA,
  carriers: NO_HOLDER_DATA,
  catalogueSyncs: NO_HOLDER_DATA,
  databaseEpochs: NO_HOLDER_DATA,
  reconciliations: NO_HOLDER_DATA,
  workerHeartbeats: NO_HOLDER_DATA,
};

export const TABLE_POLICIES = Object.entries(PERSONAL_DATA) as [
  table: string,
  policy: UntypedPolicy,
][];
