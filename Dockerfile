FROM node:20-bookworm-slim AS build
WORKDIR /src
COPY . .
# Packing installs the build tools and builds the backend and the web app.
RUN npm pack --pack-destination /tmp

FROM node:20-bookworm-slim
RUN --mount=from=build,source=/tmp,target=/packed \
    npm install --global --ignore-scripts /packed/*.tgz \
    && npm cache clean --force \
    && install -d -o node -g node /data /models
USER node
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 DATA_DIR=/data MODEL_DIR=/models
VOLUME ["/data", "/models"]
EXPOSE 3000
# The first start downloads the image model.
HEALTHCHECK --start-period=10m \
    CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((r) => process.exit(r.ok ? 0 : 1))"]
CMD ["thrift-scanner"]
