// Node implements these Intl features, but Hermes does not.
Reflect.deleteProperty(Intl, 'PluralRules');
Reflect.deleteProperty(Intl, 'RelativeTimeFormat');
Reflect.deleteProperty(Intl, 'ListFormat');
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
