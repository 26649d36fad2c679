import PapersHost from '../../screens/papers/PapersHost';

export default {
  chunk: () => import('../chunks/papers'),
  Host: PapersHost,
  screens: {
    Papers: { path: 'papers' },
    Paper: { path: 'papers/:id' },
    PaperForm: { path: 'paper-form' },
    PaperViewer: { path: 'show-papers', chunk: () => import('../chunks/gestures') },
    RenewalForm: { path: 'renewal/:id' },
  },
};
