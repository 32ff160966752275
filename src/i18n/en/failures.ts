export const failures = {
  offline: {
    title: 'Connection required',
    message: 'You are offline. Reconnect to the internet to continue.',
    summary: 'Connection required',
  },
  timeout: {
    title: 'No answer',
    message: '{{source}} is taking too long to answer. Try again in a moment.',
    summary: '{{source}} is not responding',
  },
  networkError: {
    title: 'Connection required',
    message: '{{source}} cannot be reached. Check your connection.',
    summary: '{{source}} cannot be reached',
  },
  httpError: {
    title: 'Connection required',
    message: '{{source}} is unavailable at the moment.',
    summary: '{{source}} is unavailable',
  },
  invalidResponse: {
    title: 'Unreadable answer',
    message: '{{source}} sent an answer that Arpent cannot read. Try again later.',
    summary: '{{source}} sent an unreadable answer',
  },
  storage: {
    title: 'Could not save',
    message: 'Free some space on this device, then try again. Nothing was lost.',
    summary: 'Could not save. Free some space on this device',
  },
  storeLimit: {
    title: 'This list is full',
    message: 'Delete some of its items, then try again. Nothing was lost.',
    summary: 'This list is full. Delete some of its items',
  },
  missingFile: {
    title: 'File missing',
    message: 'This file is no longer on this device.',
    summary: 'File missing from this device',
  },
  print: {
    title: 'Could not create the PDF',
    message: 'This device could not lay out the document. Try again.',
    summary: 'Could not create the PDF',
  },
  interrupted: {
    title: 'Interrupted',
    message: 'Arpent closed before the end. Try again.',
    summary: 'Interrupted when the app closed',
  },
  unexpected: {
    title: 'Something went wrong',
    message: 'The operation could not be completed. Try again.',
    summary: 'The operation could not be completed',
  },
};
