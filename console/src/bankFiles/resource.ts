import BankFileIcon from '@mui/icons-material/DescriptionOutlined';
import { bankFileRoutes } from '@orilla/contract/staff/bankFiles';
import type { ConsoleResource } from '../ConsoleResource';
import BankFilePage from './BankFilePage';
import BankFilesPage from './BankFilesPage';

export const bankFilesResource: ConsoleResource = {
  name: 'bank-files',
  menu: { label: 'Bank files', icon: BankFileIcon },
  list: BankFilesPage,
  show: BankFilePage,
  listRoute: bankFileRoutes.listFiles,
  attentionLabels: { bankFilesToReview: 'Bank files to review' },
};
