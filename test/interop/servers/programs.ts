import path from 'node:path';
import which from 'which';

const PACKAGES_BY_PROGRAM = {
  kamailio: 'the Debian package kamailio',
  rtpengine: 'the Debian package rtpengine-daemon',
  baresip: 'the Debian package baresip-core',
  sipp: 'the Debian package sip-tester',
  dovecot: 'the Debian package dovecot-imapd',
  openssl: 'the Debian package openssl',
  curl: 'the Debian package curl',
  jq: 'the Debian package jq',
  weed: 'the conda-forge package seaweedfs',
};

export type Program = keyof typeof PACKAGES_BY_PROGRAM;

/** Debian installs servers in /usr/sbin, which is on the PATH of root only. */
const SEARCH_PATH = [process.env.PATH, '/usr/sbin'].join(path.delimiter);

export function findProgram(program: Program): string {
  const programPath = which.sync(program, { path: SEARCH_PATH, nothrow: true });
  if (!programPath) throw new Error(`\`${program}\` is not on PATH. Install ${PACKAGES_BY_PROGRAM[program]}.`);
  return programPath;
}

export function assertInteropPrerequisites(): void {
  Object.keys(PACKAGES_BY_PROGRAM).forEach(findProgram);
}
