FROM node:24-bookworm-slim AS web
WORKDIR /app
COPY . .
RUN npm ci --ignore-scripts
ARG EXPO_PUBLIC_MAPBOX_TOKEN
ARG EXPO_PUBLIC_MAPBOX_STYLE_URL
RUN npm run build

FROM node:24-bookworm-slim
WORKDIR /app
COPY package.json package-lock.json ./
RUN npm ci --omit=dev --workspaces=false --ignore-scripts && npm cache clean --force
COPY rules rules
COPY server server
COPY --from=web /app/dist/web dist/web
RUN mkdir /data && chown node /data
ENV NODE_ENV=production HOST=0.0.0.0 DATA_DIR=/data
USER node
EXPOSE 3001
HEALTHCHECK --interval=15s --start-period=60s \
  CMD ["node", "-e", "fetch('http://127.0.0.1:3001/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["node", "server/index.js"]
