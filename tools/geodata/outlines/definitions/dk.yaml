dk-aarhus:
  basis: Inside Ring 1
  accuracy_m: 2000
  rings:
    - 56.174 10.205, 56.172 10.220, 56.162 10.218, 56.152 10.215, 56.140 10.207, 56.139 10.192, 56.145 10.182, 56.156 10.179, 56.165 10.185, 56.171 10.194
dk-aalborg:
  basis: The centre
  accuracy_m: 1000
  rings:
    - 57.056 9.905, 57.052 9.922, 57.047 9.938, 57.040 9.940, 57.036 9.928, 57.037 9.910, 57.044 9.900, 57.051 9.898
dk-odense:
  basis: Inside Ring 2
  accuracy_m: 3000
  rings:
    - 55.417 10.375, 55.418 10.400, 55.410 10.422, 55.396 10.428, 55.382 10.418, 55.374 10.398, 55.375 10.372, 55.385 10.352, 55.398 10.348, 55.410 10.357
dk-copenhagen:
  basis: Municipal borders of Copenhagen and Frederiksberg
  accuracy_m: 3000
  areas: { dataset: regions, names: [Copenhagen Municipality, Frederiksberg Municipality] }
