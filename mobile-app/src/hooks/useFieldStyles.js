import { BORDER, makeStyles, radius, space, TYPE } from '../theme';

/** The box that typed and picked fields share. */
export default makeStyles((colors) => ({
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: BORDER,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.outline, boxShadow: `0 0 0 1px ${colors.outline}` },
  refused: { borderColor: colors.bad },
  input: {
    ...TYPE.lead,
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: space.md, textAlignVertical: 'top' },
}));
