export default {
  Papers: () => require('../../screens/papers/PapersScreen').default,
  Paper: () => require('../../screens/papers/PaperScreen').default,
  PaperForm: () => require('../../screens/papers/PaperFormScreen').default,
  RenewalForm: () => require('../../screens/papers/RenewalFormScreen').default,
};
