/** A Babel plugin. Metro serves `import()`; Jest has no way to, so there it becomes a `require`. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      if (!call.get('callee').isImport()) return;
      call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${call.node.arguments[0]}))`);
    },
  },
});
