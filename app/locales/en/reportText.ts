export const reportText = { page: 'Page {{page}} of {{pageCount}}' };
