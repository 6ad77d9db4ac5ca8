export const firstRun = { companyName: 'Company name', start: 'Get started' };
