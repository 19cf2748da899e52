export { RuleEditorScreen as default } from '../../screens/rules/rule-editor-screen';
