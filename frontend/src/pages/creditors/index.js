import { CreditorsScreen } from './CreditorsScreen';
import { EditInvoiceScreen } from './EditInvoiceScreen';
import { InvoicePaymentScreen } from './InvoicePaymentScreen';
import { InvoiceProposalScreen } from './InvoiceProposalScreen';
import { InvoiceScreen } from './InvoiceScreen';
import { INVOICE_UPLOAD_KIND, invoiceUploadHandler } from './invoiceUploads';
import * as translations from './locales';

export const creditorsFeature = {
  translations,
  moduleScreens: { Creditors: CreditorsScreen },
  stackScreens: {
    EditInvoice: EditInvoiceScreen,
    Invoice: InvoiceScreen,
    InvoicePayment: InvoicePaymentScreen,
    InvoiceProposal: InvoiceProposalScreen,
  },
  linkRoutes: { invoice: 'Invoice' },
  queueHandlers: { [INVOICE_UPLOAD_KIND]: invoiceUploadHandler },
};
