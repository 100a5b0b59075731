import { noop } from "es-toolkit";
import type { FastifyReply } from "fastify";
import helmet from "helmet";

// Built once: Fastify's plugin would parse the options again for every request.
const applyHelmet = helmet({
  crossOriginResourcePolicy: { policy: "cross-origin" },
  contentSecurityPolicy: {
    directives: {
      scriptSrc: ["'none'"],
      // This default would break a page's photos, links and forms on a plain HTTP host.
      upgradeInsecureRequests: null,
    },
  },
});

export function setSecurityHeaders(reply: FastifyReply): void {
  applyHelmet(reply.request.raw, reply.raw, noop);
}
