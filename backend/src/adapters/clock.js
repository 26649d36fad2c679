export default {
  name: 'clock',
  methods: ['now'],
  create: () => ({ now: () => new Date() }),
};
