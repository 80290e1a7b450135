import { keepPreviousData } from '@tanstack/react-query';

import * as services from './services';
import { useEntityListQuery, useEntityMutation, useEntityQuery } from '../../api/hooks';

const RESOURCES = ['creditors'];
const PROPOSAL_RESOURCES = ['creditors', 'extractions', 'documents'];
const EXTRACTION_POLL_INTERVAL_MS = 2000;

export function useInvoicesQuery(filters, options) {
  return useEntityListQuery({
    key: ['invoices', filters],
    resources: RESOURCES,
    isPersisted: !filters.search,
    fetchPage: (api, cursor) => services.fetchInvoices(api, filters, cursor),
    ...options,
  });
}

export function useInvoiceQuery(invoiceId) {
  return useEntityQuery({
    key: ['invoice', invoiceId],
    resources: RESOURCES,
    fetchData: (api) => services.fetchInvoice(api, invoiceId),
  });
}

export function useInvoiceSummaryQuery() {
  return useEntityQuery({
    key: ['invoice-summary'],
    resources: PROPOSAL_RESOURCES,
    fetchData: services.fetchInvoiceSummary,
  });
}

export function useProposalsQuery(options) {
  return useEntityListQuery({
    key: ['invoice-proposals'],
    resources: PROPOSAL_RESOURCES,
    fetchPage: services.fetchProposals,
    ...options,
  });
}

/** Polls while the extraction is pending, because a live event can get lost. */
export function useInvoiceExtractionQuery(documentId, options) {
  return useEntityQuery({
    key: ['invoice-extraction', documentId],
    resources: ['extractions'],
    fetchData: (api) => services.fetchInvoiceExtraction(api, documentId),
    refetchInterval: ({ state }) =>
      state.data?.ai_status === 'pending' && EXTRACTION_POLL_INTERVAL_MS,
    ...options,
  });
}

export function useInvoiceMatchesQuery(draft, options) {
  return useEntityQuery({
    key: ['invoice-matches', draft],
    // A refetch after saving would match the form with the invoice that it has just created.
    resources: [],
    isPersisted: false,
    gcTime: 0,
    placeholderData: keepPreviousData,
    fetchData: (api) => services.fetchInvoiceMatches(api, draft),
    ...options,
  });
}

export function useCreateInvoice() {
  return useEntityMutation(services.createInvoice, RESOURCES);
}

export function useUpdateInvoice() {
  return useEntityMutation(services.updateInvoice, RESOURCES);
}

export function useTransitionInvoice() {
  return useEntityMutation(services.transitionInvoice, ['creditors', 'cash']);
}

export function useDiscardProposal() {
  return useEntityMutation(services.discardProposal, RESOURCES);
}
