import typescript from "typescript";

function canBeNumber(type) {
  return type.isUnion()
    ? type.types.some(canBeNumber)
    : (type.flags & typescript.TypeFlags.NumberLike) !== 0;
}

/** Reports `{count && <View />}`. A count of 0 renders as text outside Text, which is an error on a phone. */
export const noLeakedNumber = {
  create: (context) => ({
    "LogicalExpression[operator='&&'][right.type=/^JSX/]"({ left }) {
      if (
        canBeNumber(context.sourceCode.parserServices.getTypeAtLocation(left))
      )
        context.report({
          node: left,
          message:
            "This operand can be 0, which renders as text. Use a comparison or a ternary.",
        });
    },
  }),
};
