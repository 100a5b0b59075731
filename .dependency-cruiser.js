/** Server features from the bottom layer up. A feature imports only from lower layers. */
const FEATURE_LAYERS = [
  ["accounts", "media", "places", "support", "health"],
  ["clients", "businesses", "requests"],
  ["prices", "schedule"],
  ["matching", "jobs"],
  [
    "offers",
    "payments",
    "ratings",
    "reminders",
    "visits",
    "contacts",
    "calendar",
  ],
  ["teams", "own-jobs", "invoices", "chat", "profiles", "insights", "csv"],
  ["notifications", "client-emails", "live"],
  ["deletion"],
];

const FEATURES_PATH = "^apps/server/src/features";

function forbidImport(name, fromPath, toPath) {
  return {
    name,
    severity: "error",
    from: { path: fromPath },
    to: { path: toPath },
  };
}

const featureRules = FEATURE_LAYERS.flatMap((layer, layerIndex) =>
  layer.map((feature) => {
    const allowedFeatures = [
      feature,
      ...FEATURE_LAYERS.slice(0, layerIndex).flat(),
    ];

    return forbidImport(
      `${feature}-imports-lower-features`,
      `${FEATURES_PATH}/${feature}/`,
      `${FEATURES_PATH}/(?!(${allowedFeatures.join("|")})/)`,
    );
  }),
);

export default {
  forbidden: [
    { name: "no-cycles", severity: "error", from: {}, to: { circular: true } },
    forbidImport(
      "domain-imports-nothing",
      "^packages/domain",
      "^(packages/contract|apps|dev|test|bench)/",
    ),
    forbidImport(
      "contract-imports-domain",
      "^packages/contract",
      "^(apps|dev|test|bench)/",
    ),
    forbidImport(
      "server-imports-packages",
      "^apps/server",
      "^(apps/mobile|dev|test|bench)/",
    ),
    forbidImport(
      "mobile-imports-packages",
      "^apps/mobile",
      "^(apps/server|dev|test|bench)/",
    ),
    forbidImport("dev-imports-no-tests", "^dev/", "^(test|bench)/"),
    forbidImport(
      "platform-imports-no-features",
      "^apps/[^/]+/src/(platform|ports|adapters|components)/",
      "^apps/[^/]+/src/features/",
    ),
    forbidImport(
      "features-import-no-adapters",
      FEATURES_PATH,
      "^apps/server/src/adapters/",
    ),
    forbidImport(
      "ui-imports-only-ui",
      "^apps/mobile/src/ui/",
      "^(packages/|apps/mobile/src/(?!ui/))",
    ),
    ...featureRules,
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    exclude: { path: "(^|/)(dist|\\.expo|node_modules)/" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["import", "require", "default"],
    },
  },
};
