export const jobNotes = {
  kind: {
    work: 'Work done',
    next: 'Next steps',
    delay: 'Delay',
    weather: 'Weather',
    delivery: 'Delivery',
    reading: 'Reading',
    need: 'Need from client',
    private: 'Private',
  },
};
