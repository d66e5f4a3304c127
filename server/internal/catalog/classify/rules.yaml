# Classification rules. The keywords are model-labelled: German and English, with a few
# Dutch words for shops that deliver across the border. docs/catalogue.md has the syntax.
# After changing a `taxonomy` list, run ./gentaxonomy.

# Products that are never suggested as gifts.
excluded:
  taxonomy: [772, 435, 3237, 491, 777, 600]
  keywords: >
    *vibrator* *dildo* sexspielzeug* erotik* gleitgel kondom* zigarette zigaretten zigarre zigarren
    zigarillo* pfeifentabak shishatabak sextoy* sex_toy sex_toys condom condoms cigarettes cigars vape vapes

# Products that are always for ages 18 and up.
alcohol:
  taxonomy: [499676, 3577, 3735]
  interests: [wine, beer_spirits]

# When the keywords of several bands match, the first band wins.
age_bands:
  - ages: { min: 0, max: 3 }
    taxonomy: [537, 182, 554]
    keywords: >
      babys babyspielzeug* babydecke* babybody* babyschlafsack* babyschuh* babymütze* babykleidung
      babybekleidung babymode babyausstattung babyartikel babybuch strampler* schnuller* *rassel beißring*
      greifling* spieluhr schmusetuch lätzchen krabbeldecke* spielbogen fühlbuch pappbilderbuch neugeborene*
      newborn babies baby_toy baby_toys baby_blanket baby_clothes baby_clothing baby_gift rattle teether pacifier
  - ages: { min: 3, max: 12 }
    taxonomy: [1253, 1249]
    keywords: >
      kinder* *spielzeug* spielwaren kuscheltier* plüschtier* stofftier* teddybär* *puppe puppen* *bausteine
      bauklötze bilderbuch bilderbücher vorlesebuch wimmelbuch erstleser* spielzelt spielküche laufrad
      playmobil duplo kids children childrens toy toys doll dolls teddy_bear picture_book
    exceptions: >
      hundespielzeug* katzenspielzeug* tierspielzeug* kinderleicht* kindersicher* kinderwunsch* kinderwagen*
      kinderarbeit kindererziehung schneiderpuppe dog_toy dog_toys cat_toy cat_toys pet_toy pet_toys toys_games
      spielzeug_spiele spielzeuge_spiele
  - ages: { min: 6, max: 120 }
    taxonomy: [1239, 1279]
    keywords: >
      brettspiel* kartenspiel* gesellschaftsspiel* familienspiel* würfelspiel* *puzzle* schach schachspiel*
      board_game board_games card_game card_games jigsaw* chess

# When the keywords of several categories match, the first category wins. Food comes last because its
# words also name colours, scents and purposes ("coffee mug"). A product that gets its category by
# keyword or by default also gets the category's `interests`.
categories:
  - slug: experiences
    taxonomy: [499969]
    keywords: >
      erlebnis erlebnisse erlebnisgutschein* erlebnisgeschenk* erlebnisbox *kurs *kurse *workshop *seminar
      weinprobe bierprobe *verkostung *tasting *ballonfahrt *rundflug *fallschirmsprung tandemsprung
      tandemflug gleitschirmflug *stadtführung brauereiführung *rundfahrt *wochenende *kurzurlaub kurztrip
      städtereise* städtetrip übernachtung* *eintrittskarte* konzertkarte* konzertticket* theaterkarte*
      kinogutschein* wellnessgutschein* reisegutschein* hotelgutschein* restaurantgutschein*
      konzertgutschein* massagegutschein* krimidinner wellnesstag tageskarte jahreskarte fotoshooting*
      alpakawanderung kanutour kajaktour stadiontour stadionführung segeltörn escape_room light_dinner
      experiences experience_day experience_voucher gift_experience masterclass cooking_class spa_day
      balloon_ride balloon_flight skydive skydiving guided_tour city_break weekend_break tickets
    exceptions: diskurs konkurs exkurs tasting_set tasting_box tasting_glas tasting_glass
  - slug: books
    taxonomy: [784, 886]
    interests: [reading]
    keywords: >
      *buch *bücher *roman *romane *krimi *krimis thriller bildband *ratgeber *reiseführer wanderführer
      *biografie* *biographie* *atlas *lexikon gedichtband gedichte erzählungen belletristik *literatur comic
      comics manga zeitschrift* book books novel novels cookbook* guidebook* audiobook* paperback hardback
      biography memoir poetry fiction boek boeken magazines
    exceptions: >
      *notizbuch *notizbücher *tagebuch *tagebücher gästebuch skizzenbuch skizzenbücher malbuch fotobuch sparbuch
      roman_blind roman_blinds roman_numerals book_light book_stand book_case book_reader book_readers book_lights
      adressbuch adressbücher
  - slug: toys_games
    taxonomy: [1239, 1279, 537, 33, 35, 5999, 7160]
    keywords: >
      *spielzeug* spielwaren *puzzle* *spiel *spiele schach schachbrett kuscheltier* plüschtier* stofftier*
      teddybär* *puppe puppenhaus *bausteine bauklötze *baukasten experimentierkasten zauberkasten *rassel
      beißring* greifling* spieluhr schmusetuch kugelbahn murmelbahn *eisenbahn modellauto* spielfigur* spielzelt
      spielküche spielset spielkarten schaukelpferd laufrad lenkdrachen lego playmobil duplo toy toys jigsaw* game
      games chess doll dolls playset teddy_bear building_blocks action_figure rattle teether playing_cards
      speelgoed *rasseln spieluhren schnuller* spielbogen lauflernwagen spielhaus sandkasten bällebad
      spielfahrzeug* rutschauto kreisel kaufladen rattles playhouse play_mat
    exceptions: >
      beispiel beispiele hörspiel hörspiele windspiel wasserspiel farbspiel farbenspiel lichtspiel schneiderpuppe
      hundespielzeug* katzenspielzeug* dog_toy dog_toys cat_toy cat_toys windspiele vogelspielzeug game_console
      game_consoles game_controller game_controllers
  - slug: music_movies
    taxonomy: [855, 839, 54, 55, 887]
    keywords: >
      *schallplatte* dvd dvds bluray blu_ray cds audio_cd vinyl_lp hörspiel hörspiele musikinstrument*
      *gitarre *gitarren ukulele* *klavier geige *flöte mundharmonika kalimba cajon schlagzeug notenheft
      soundtrack filme spielfilm* guitar guitars violin harmonica drum_kit vinyl_record vinyl_records
      sheet_music musical_instruments movie movies
    exceptions: sektflöte champagnerflöte
  - slug: sports_outdoors
    taxonomy: [988]
    keywords: >
      sportartikel sportgerät* sportausrüstung *zelt *zelte *schlafsack isomatte* camping* trekking* wanderstöcke
      wanderstock wanderrucksack* wanderschuh* wandersocken wandern stirnlampe* kompass taschenmesser yoga*
      meditationskissen *hantel* fitnessband fitnessmatte fitnessgerät* faszienrolle springseil *fahrrad* rennrad*
      radtrikot laufschuh* fußball* basketball volleyball *schläger tischtennis* schnorchel* schwimmbrille
      tauchermaske kajak* surfbrett skibrille skihelm schlitten schlittschuh* snowboard* skateboard* kletter*
      angelrute tent tents sleeping_bag hiking headlamp dumbbell* kettlebell* pilates resistance_bands foam_roller
      bicycle* bike bikes cycling running_shoes football soccer racket snorkel* kayak* surfboard* ski_goggles
      sporting_goods sports_equipment boxhandschuh* torwarthandschuh* schneeschuh* golfbälle golftasche skier
      slackline boxing_gloves golf_bag golf_balls fishing_rod skis snowshoe*
    exceptions: babyschlafsack spielzelt vereinzelt
  - slug: kitchen
    taxonomy: [638]
    keywords: >
      küche küchen* *pfanne *pfannen *kanne *tasse *tassen *becher kochtopf* topfset bräter wok *messer
      messerblock messerset *schneidebrett servierbrett *besteck* geschirr* *teller *schüssel* *gläser weinglas
      bierglas trinkglas whiskyglas *karaffe *dekanter korkenzieher flaschenöffner *backform* springform
      auflaufform nudelholz ausstech* *mühle mörser *schürze *grill grillzange grillzubehör pizzastein
      wasserkocher toaster *mixer waffeleisen fondue* raclette* *fritteuse kaffeemaschine* *vollautomat*
      kaffeebereiter espressokocher espressomaschine* siebträger* milchaufschäumer nudelmaschine teesieb
      teeservice trinkflasche* thermosflasche* brotdose lunchbox cocktailshaker kitchen* cookware bakeware
      tableware dinnerware pan pans saucepan* skillet mug mugs teapot* kettle knife knives cutlery chopping_board
      cutting_board wine_glass wine_glasses decanter corkscrew blender apron coffee_maker coffee_machine
      coffee_grinder espresso_machine french_press milk_frother water_bottle keuken* espressomachine*
      *koffieappara* koffiezetappara* koffiemachine* koffiemolen* padmachine* melkopschuimer* *kannen *mühlen
      teesiebe gewürzregal* brotkasten kühltasche* topflappen tafelgeschirr tablett barware tea_strainer
      tea_infuser spice_rack
    exceptions: >
      *durchmesser pulsmesser höhenmesser entfernungsmesser rasiermesser *hersteller darsteller bestseller
      aufsteller aschenbecher zahnputzbecher würfelbecher gießkanne windmühle ferngläser brillengläser peter_pan
      belichtungsmesser lichtmesser geschwindigkeitsmesser audiomixer windmühlen
  - slug: electronics
    taxonomy: [222, 141, 313]
    interests: [technology]
    keywords: >
      *elektronik *kopfhörer *kamera *kameras objektiv *lautsprecher *radio plattenspieler fernseher beamer
      smartphone smartphones handy handys tablet tablets laptop laptops computer monitor *tastatur *ladegerät*
      ladestation powerbank* smartwatch* fitnesstracker fitness_tracker laufuhr *drohne spielkonsole*
      spielekonsole* *controller *headset* fernglas teleskop mikrofon stativ e_reader ebook_reader smart_home
      bluetooth electronics headphones earphones earbuds camera cameras speaker speakers soundbar turntable
      television projector keyboard charger drone binoculars telescope microphone tripod gadget gadgets
      kameratasche* handyhülle* reiseadapter book_reader book_readers game_console game_consoles controllers
    exceptions: camera_bag laptop_bag laptop_rucksack laptop_backpack
  - slug: crafts_stationery
    taxonomy: [16, 922, 94, 95]
    keywords: >
      *notizbuch *notizbücher notizheft* *tagebuch gästebuch skizzenbuch skizzenblock malbuch fotoalbum fotobuch
      füller füllfederhalter füllhalter kugelschreiber *buntstift* bleistift* filzstift* fineliner schreibwaren
      schreibset bürobedarf papeterie briefpapier grußkarte* wandkalender taschenkalender terminplaner lesezeichen
      bastel* aquarell* acrylfarbe* ölfarbe* malkasten malset staffelei künstlerbedarf kalligrafie* kalligraphie*
      handlettering* stricknadel* strickset häkelset häkelnadel* stickset nähset nähmaschine* töpferset
      modelliermasse origami* linolschnitt* stationery sketchbook* notebook journal diary fountain_pen ballpoint
      pencil pencils crayons watercolour* watercolor* easel calligraphy knitting yarn crafts craft_kit
      art_supplies scrapbook* bookmark greeting_card stempel* adressbuch geschenkpapier bookmarks candle_making
      jewelry_making jewellery_making
    exceptions: pencil_skirt pencil_dress eye_pencil lip_pencil brow_pencil
  - slug: home_garden
    taxonomy: [536, 436, 1167, 3650, 2, 2899, 96, 216, 6899]
    keywords: >
      wohnen wohnaccessoire* heimtextil* haushalt* einrichtung *möbel *kissen kissenhülle* *bezug *bezüge *decke
      *decken *plaid quilt *überwurf bettwäsche* *bettlaken *betttuch bettläufer bettbank *bett *matratze* topper
      *handtuch *handtücher badetuch saunatuch *teppich* vorhang gardine* *vase *vasen *kerze *kerzen kerzenhalter
      kerzenständer teelicht* windlicht* laterne *lampe *leuchte lichterkette bilderrahmen wandbild* kunstdruck
      poster wanduhr wecker *spiegel *regal *stuhl *sessel sofa *hocker couchtisch beistelltisch esstisch deko
      dekoration raumduft fußmatte wärmflasche schlafmaske spardose sparschwein garten* *pflanze *pflanzen
      blumentopf übertopf blumenstrauß trockenblumen bonsai saatgut anzuchtset hochbeet gießkanne vogelhaus
      nistkasten insektenhotel hängematte feuerschale *werkzeug* akkuschrauber bohrmaschine tierbedarf hunde*
      katzen* kratzbaum *napf home_accessories home_decor home_garden homeware* furniture cushion* pillow*
      blanket* bedding duvet* bedspread* mattress* towel towels rug rugs curtain* candle candles lamp lamps
      lantern picture_frame wall_art sleep_mask decor gardening planter houseplant* hammock tools toolbox
      pet_supplies dog_toy dog_toys dog_bed cat_toy cat_toys coffee_table *kussen *kussens kussenhoes kussensloop
      beddengoed dekbed* *laken *lakens woondecoratie buchstütze* fußmatten raumdüfte dekofigur* dekoschale*
      schneekugel* sanduhr* traumfänger windspiel girlande* globus mirror mirrors clock clocks vases figurine*
      wreath* doormat* bookend* picture_frames home_fragrance home_fragrances dried_flowers bird_feeder wine_rack
      coat_rack garden_hose cat_food dog_food pet_food
    exceptions: >
      hundert* fußbett katzenauge* stirnlampe cushion_foundation plaid_shirt plaid_skirt plaid_scarf makeup_tools
      styling_tools nail_tools
  - slug: fashion_jewelry
    taxonomy: [166, 5181]
    interests: [fashion]
    keywords: >
      mode damenmode herrenmode kindermode babymode *kleidung *schmuck schmuck* *halskette* kette ohrring*
      ohrstecker creolen *armband armreif ring ringe brosche *armbanduhr* damenuhr* herrenuhr* uhren
      manschettenknöpfe *schal *schals halstuch seidentuch *mütze* *handschuhe *gürtel krawatte* *socken *tasche
      *taschen *rucksack *koffer geldbörse* geldbeutel portemonnaie* kulturbeutel sonnenbrille* *shirt *shirts
      *hemd *hemden *bluse *blusen *pullover pulli *jacke *jacken *mantel *weste *kleid *kleider *hose *hosen
      jeans *schuhe *stiefel sandalen pyjama* schlafanzug nachtwäsche unterwäsche strampler* babybody* fashion
      clothing clothes apparel menswear womenswear footwear jewellery jewelry necklace* earring* bracelet* pendant
      brooch watches scarf scarves beanie gloves belt socks handbag* bag bags backpack* suitcase* wallet* purse
      sunglasses blouse* sweater* jumper* hoodie* cardigan* blazer* jacket* coat coats parka dress dresses skirt*
      trousers leggings shorts jumpsuit* shoes boots sneaker* loafer* slippers lingerie loungewear nightwear
      sleepwear pajamas swimwear *kleding jas jassen jurk jurken broek broeken *schoenen laarzen sieraden
      zonnebril* *ketting oorbellen rugzak trui kamerjas culottes dames *armbänder broschen fußkettchen
      schlüsselanhänger haarspange* einstecktuch hosenträger anzug röcke hut hüte bademode pants outerwear
      activewear belts hat hats cufflinks necktie* keychain* keyring* rings anklet*
    exceptions: >
      pauschal *baumschmuck weihnachtsschmuck wandschmuck maultaschen top_coat base_coat tea_bag tea_bags
  - slug: beauty
    taxonomy: [2915]
    interests: [wellness]
    keywords: >
      *kosmetik* parfum* parfüm* eau_de *seife *seifen *creme *serum *shampoo* *duschgel duschschaum *lotion
      *peeling körperöl körperbutter massageöl bartöl badesalz badekugel* badebombe* badezusatz badeöl schaumbad
      gesichts* hautpflege haarpflege körperpflege bartpflege* pflegeset lippenstift* lippenpflege lippenbalsam
      nagellack lidschatten* rasier* haartrockner glätteisen massagegerät beauty cosmetics perfume* fragrance*
      cologne aftershave soap soaps skincare skin_care hair_care moisturiser moisturizer cleanser conditioner
      hand_cream face_cream face_mask body_butter body_oil shower_gel bath_bomb bath_bombs bath_salts lipstick*
      lip_balm mascara makeup make_up nail_polish razor deodorant* fußpflege augenpflege shaving
    exceptions: >
      eiscreme *nusscreme schokocreme nougatcreme pistaziencreme balsamicocreme trüffelcreme parfümfrei*
      air_conditioner
  - slug: food_drink
    taxonomy: [412, 3577]
    keywords: >
      lebensmittel feinkost* delikatess* getränke süßigkeiten süßwaren *schokolade *schokoladen *praline*
      marzipan* nougat* *kekse *gebäck lebkuchen *bonbons fruchtgummi* lakritz* *honig *marmelade *konfitüre
      *aufstrich *nusscreme olivenöl* *essig balsamico* *gewürz* *senf pesto pasta *sauce *saucen *soße *käse
      salami nüsse präsentkorb geschenkkorb *kaffee kaffeebohnen espresso espressobohnen tee tees grüntee
      schwarztee kräutertee früchtetee matcha *wein *weine weinpaket riesling *burgunder merlot chardonnay
      sauvignon primitivo rioja *sekt prosecco champagner crémant *bier *biere spirituosen whisky whiskey gin rum
      wodka vodka *likör obstbrand grappa cognac tequila food groceries gourmet chocolate chocolates candy sweets
      biscuits cookies fudge honey jam olive_oil spices cheese hamper coffee tea teas wine wines champagne beer
      beers cider spirits liqueur bourbon brandy single_malt backmischung* *soßen marinade*
    exceptions: >
      *schwein insekt barbier probier

# `ambiguous_keywords` also name colours, scents, cuts or brands ("Coffee Brown"), and count only for a
# product in one of the interest's `categories`. The first of those is the category of last resort.
interests:
  - slug: hiking
    categories: [sports_outdoors, books, experiences]
    taxonomy: [1013, 7059]
    keywords: >
      wander* *wanderung *wanderungen *wanderweg* trekking* bergsteig* bergtour* hüttentour* klettersteig*
      klettern kletterkurs boulder* hiking hike hikes hiker* mountaineering backpacking wandelschoen*
    ambiguous_keywords: gipfel* alpen* kompass stirnlampe* climbing trail trails
    exceptions: wanderpokal wanderlust wanderer alpenmilch* alpenveilchen
  - slug: camping
    categories: [sports_outdoors, books, experiences]
    taxonomy: [1013]
    keywords: >
      camping* camper* *zelt *zelte zelten *schlafsack isomatte* wohnmobil* gaskocher glamping vanlife tent
      tents sleeping_bag bushcraft*
    ambiguous_keywords: lagerfeuer* hängematte survival* campfire hammock
    exceptions: babyschlafsack spielzelt vereinzelt
  - slug: reading
    categories: [books]
    taxonomy: [784, 6174, 3539, 4941]
    keywords: >
      bücher* buchstütze* buchhülle lesezeichen leselampe leselicht lesekissen leseratte* lesetagebuch lesung
      e_reader ebook_reader book_reader bookmark* bookend* bookworm book_light reading_light
  - slug: cycling
    categories: [sports_outdoors, books, experiences]
    taxonomy: [1025]
    keywords: >
      *fahrrad* rennrad* radtour* radweg* radsport* radtrikot* radfahr* radreise* mountainbike* gravelbike*
      bikepacking mtb bicycle* bike bikes cycling cyclist*
  - slug: running
    categories: [sports_outdoors, books, experiences]
    taxonomy: [1060]
    keywords: >
      laufschuh* laufuhr* laufshirt* laufjacke* laufhose* laufsocken laufgürtel laufweste laufrucksack
      lauflampe lauflicht lauftraining laufbuch laufband laufsport* laufanalyse *marathon* joggen trailrunning* running
    ambiguous_keywords: laufen läufer läuferin jogging runner runners
  - slug: fitness
    categories: [sports_outdoors, books, experiences]
    taxonomy: [990]
    keywords: >
      fitness* *hantel* krafttraining faszien* springseil widerstandsb* klimmzug* sporttasche sportuhr
      heimtrainer dumbbell* kettlebell* workout* gym crossfit resistance_bands foam_roller
    exceptions: chantel*
  - slug: yoga
    categories: [sports_outdoors, books, experiences]
    taxonomy: [999]
    keywords: yoga* meditation* pilates* achtsamkeit* klangschale mindfulness
  - slug: football
    categories: [sports_outdoors, books, experiences]
    taxonomy: [1111, 1007]
    keywords: >
      *fußball* bundesliga* torwart* torwand tischkicker schienbeinschoner football* soccer goalkeeper
    ambiguous_keywords: stadion* stadium
    exceptions: american_football
  - slug: water_sports
    categories: [sports_outdoors, books, experiences]
    taxonomy: [499811]
    keywords: >
      wassersport* schnorchel* kajak* kanu kanutour surfbrett surfkurs *surfen tauchkurs tauchermaske
      taucherbrille schwimmbrille neoprenanzug *paddel segelkurs segeltörn snorkel* kayak* canoe* surfboard*
      surfing paddleboard* paddling wetsuit* rafting sup_board
    ambiguous_keywords: tauchen segeln schwimm* sup surf diving sailing swimming scuba
  - slug: winter_sports
    categories: [sports_outdoors, books, experiences]
    taxonomy: [499844]
    keywords: >
      wintersport* ski skier skibrille* skihelm* skijacke* skihose* skisocken skihandschuh* skikurs skipass
      skitour* skifahr* skiwachs* langlauf* schlittschuh* schneeschuh* rodel* skiing snowboard* snowshoe* ice_skates
    ambiguous_keywords: >
      *schlitten sledge sled
  - slug: travel
    categories: [fashion_jewelry, books, experiences]
    taxonomy: [107, 110, 4211, 7135]
    keywords: >
      reise* weltreise* städtereise* städtetrip kurztrip *urlaub koffer kofferanhänger kofferwaage handgepäck*
      *trolley weltkarte globus kulturbeutel passhülle packwürfel fernweh roadtrip* travel* suitcase* luggage
      passport weekender world_map city_break
    exceptions: reisessig
  - slug: cooking
    categories: [kitchen, food_drink, books, experiences]
    taxonomy: [654, 668, 4608]
    keywords: >
      koch* *kochbuch *kochkurs *pfanne *pfannen bräter wok küchenmesser küchenmaschine* messerblock santoku*
      *schneidebrett mörser pfeffermühle nudelmaschine cooking cookbook* cookware cookery saucepan* skillet frying_pan
    ambiguous_keywords: >
      *gewürz* rezept* olivenöl* balsamico* pasta spice spices recipe* chef chefs olive_oil
    exceptions: kochfest kochwäsche kocher
  - slug: baking
    categories: [kitchen, books, experiences]
    taxonomy: [640, 732]
    keywords: >
      backen *backform* *backbuch *backkurs backset backmischung* backblech* backzubehör backmatte brotback*
      springform kuchenform gugelhupf* muffinform ausstech* nudelholz teigrolle teigschaber gärkorb* gärkörbchen
      sauerteig* spritzbeutel baking bakeware sourdough cake_tin cookie_cutter cookie_cutters rolling_pin
    ambiguous_keywords: torten* patisserie* bake
  - slug: barbecue
    categories: [kitchen, food_drink, books, experiences]
    taxonomy: [2985, 3684, 687, 500074]
    keywords: >
      *grill* räucherofen räucherchips barbecue* barbeque bbq
    ambiguous_keywords: smoker steak*
    exceptions: grille
  - slug: coffee
    categories: [kitchen, food_drink, books, experiences]
    taxonomy: [1868, 736, 3988]
    keywords: >
      kaffeemaschine* kaffeemühle* kaffeevollautomat* kaffeebohnen espressomaschine* espressokocher siebträger*
      milchaufschäumer barista* french_press milk_frother melkopschuimer* padmachine*
    ambiguous_keywords: >
      *kaffee* *espresso* cappuccino* coffee cold_brew *koffie*
    exceptions: kaffeebraun kaffeefarben coffee_brown coffee_table
  - slug: tea
    categories: [food_drink, kitchen, books, experiences]
    taxonomy: [2073, 4528, 4559]
    keywords: >
      *teekanne* teetasse* teesieb* teeservice teedose* teebox teeset teeglas teegläser teebereiter teeblume*
      teezeremonie teeverkostung teesorten teemischung* teeseminar teapot* teacup*
    ambiguous_keywords: >
      tee tees grüntee schwarztee *kräutertee früchtetee wintertee matcha* chai rooibos sencha darjeeling oolong
      earl_grey tea teas
    exceptions: tea_towel tea_towels tea_light tea_lights
  - slug: wine
    categories: [food_drink, kitchen, books, experiences]
    taxonomy: [421, 4563, 4539, 5578, 8493, 2579]
    keywords: >
      weinprobe* weinverkostung weinseminar weinpaket* *weinglas *weingläser weinregal* weinkühler weinkaraffe
      weingut winzer* *dekanter sommelier* korkenzieher riesling *burgunder chardonnay sauvignon primitivo
      corkscrew wine_glass wine_glasses wine_rack wine_tasting
    ambiguous_keywords: >
      *wein *weine *sekt prosecco champagner crémant merlot rioja barolo chianti pinot wine wines champagne
    exceptions: >
      *schwein *schweine insekt wine_red wine_gums
  - slug: beer_spirits
    categories: [food_drink, kitchen, books, experiences]
    taxonomy: [414, 417, 651, 6957, 7568, 1817, 3014]
    keywords: >
      bierprobe bierverkostung bierglas biergläser bierkrug bierbrau* bierpaket brauset braukurs brauerei*
      spirituosen whiskyglas whiskygläser whiskysteine cocktailshaker cocktailkurs cocktailset craft_beer single_malt
    ambiguous_keywords: >
      *bier *biere pils ipa whisky* whiskey* gin rum wodka vodka *likör *liköre *schnaps obstbrand edelbrand
      weinbrand grappa cognac tequila aperitif cocktail cocktails beer beers ale cider spirits liqueur bourbon brandy
    exceptions: barbier probier malzbier ginger_beer ginger_ale root_beer
  - slug: sweets
    categories: [food_drink, experiences]
    taxonomy: [4748, 6219]
    keywords: süßigkeiten süßwaren pralinen* fruchtgummi* gummibär* sweets chocolates confectionery
    ambiguous_keywords: >
      *schoko* *praline* marzipan* nougat* *kekse *gebäck lebkuchen *bonbons lakritz* macaron macarons chocolate
      candy fudge toffee biscuits cookies
    exceptions: chocolate_brown schokobraun schokoladenbraun
  - slug: gardening
    categories: [home_garden, books, experiences]
    taxonomy: [2962, 985, 3568]
    keywords: >
      gärtner* hochbeet* kräutergarten gartenschere gartenhandschuh* gartenwerkzeug* gießkanne saatgut*
      blumensamen samenbombe* blumenzwiebel* anzucht* *gewächshaus bonsai* insektenhotel nistkasten vogelhaus
      gardening gardener* houseplant* watering_can secateurs
    ambiguous_keywords: garten* *pflanze *pflanzen blumentopf garden planter seeds
  - slug: interior_design
    categories: [home_garden]
    taxonomy: [696, 594]
    keywords: >
      deko dekoration wohndeko* wohnaccessoire* einrichten *vase *vasen *duftkerze* kerzenhalter kerzenständer
      windlicht* bilderrahmen wandbild* kunstdruck wanduhr raumduft decor interior home_accessories wall_art
      woondecoratie
    ambiguous_keywords: >
      *kissen kissenhülle* *kissenbezug *kissenbezüge bettbezug bettwäsche* *decke *plaid quilt *überwurf
      bettläufer bettbank *teppich* *kerze *kerzen tischlampe stehlampe *leuchte laterne poster cushion* blanket*
      bedspread* bedding rug rugs candle candles lamp *kussen *kussens beddengoed dekbedovertrek
    exceptions: hundekissen hundedecke katzenkissen picknickdecke babydecke krabbeldecke kniekissen heizkissen heizdecke
  - slug: diy
    categories: [home_garden, books, experiences]
    taxonomy: [1167, 3650]
    keywords: >
      heimwerk* *werkzeug* *schrauber bohrmaschine* schraubendreher* schraubenzieher* steckschlüssel* *säge
      wasserwaage werkbank lötkolben lötstation bitsatz multitool toolbox tool_kit screwdriver* woodworking
    ambiguous_keywords: diy drill tools
    exceptions: gartenwerkzeug* grillwerkzeug* nervensäge hubschrauber garden_tools
  - slug: arts_crafts
    categories: [crafts_stationery, toys_games, books, experiences]
    taxonomy: [16, 9, 5999, 3731]
    keywords: >
      bastel* acrylfarbe* ölfarbe* malkasten malset malkurs malbuch zeichenkurs skizzen* staffelei künstlerbedarf
      *buntstift* kalligrafie* kalligraphie* handlettering* stricknadel* strickset häkelset häkelnadel* stickset
      nähset nähkurs nähmaschine* töpferkurs töpferset linolschnitt* modellbau* sketchbook* easel calligraphy
      knitting craft_kit art_supplies scrapbook*
    ambiguous_keywords: >
      aquarell* malen zeichnen stricken häkeln nähen töpfern kunst makramee* origami* watercolour* watercolor*
      painting drawing crochet sewing embroidery pottery crafts
  - slug: photography
    categories: [electronics, books, experiences]
    taxonomy: [142, 39, 2096]
    keywords: >
      *kamera* *fotografie fotografieren fotokurs fotoworkshop fotoalbum fotodrucker fotorucksack sofortbild*
      *stativ photography photo_album polaroid instax
    ambiguous_keywords: objektiv objektive camera cameras tripod lens
    exceptions: >
      *kamerad* überwachungskamera* rückfahrkamera* security_camera
  - slug: music
    categories: [music_movies, electronics, books, experiences]
    taxonomy: [855, 54, 55, 223, 887, 1264]
    keywords: >
      musik* *gitarre* *konzert* *kopfhörer *schallplatte* plattenspieler ukulele* *klavier* mundharmonika kalimba
      schlagzeug blockflöte *lautsprecher karaoke* music musical guitar* concert concerts headphones earbuds turntable
    ambiguous_keywords: vinyl lp piano jazz oper festival* geige violin harmonica speaker speakers soundtrack
    exceptions: klavierlack
  - slug: movies
    categories: [music_movies, books, experiences]
    taxonomy: [839]
    keywords: >
      kino* *kino dvd dvds bluray blu_ray filme spielfilm* filmabend filmklassiker filmplakat filmposter beamer
      movie movies cinema
    ambiguous_keywords: film films staffel
  - slug: video_games
    categories: [electronics, toys_games]
    taxonomy: [1279, 1294, 1270, 3356, 4554]
    keywords: >
      videospiel* computerspiel* spielkonsole* spielekonsole* gaming* gamer gamepad playstation xbox nintendo
      video_game video_games
    ambiguous_keywords: konsole console controller arcade
  - slug: board_games
    categories: [toys_games]
    taxonomy: [1246, 1247, 3867, 6037, 6038, 6054, 5403, 7160]
    keywords: >
      *brettspiel* *kartenspiel* gesellschaftsspiel* familienspiel* würfelspiel* strategiespiel* partyspiel*
      legespiel* quizspiel* krimispiel* *puzzle* schach schachspiel* schachbrett backgammon jigsaw* board_game
      board_games card_game card_games
    ambiguous_keywords: chess poker* domino memory quiz skat
  - slug: technology
    categories: [electronics, toys_games, books, experiences]
    taxonomy: [222, 3625]
    keywords: smartwatch* powerbank* smart_home *drohne gadget gadgets drone raspberry_pi arduino
    ambiguous_keywords: >
      *roboter* programmier* elektronik* robot robots robotics coding virtual_reality
  - slug: wellness
    categories: [beauty, books, experiences]
    taxonomy: [5663, 473, 486, 4076]
    keywords: >
      wellness* *massage* sauna* therme thermen* badesalz badekugel* badebombe* badezusatz schaumbad bademantel
      aromatherap* aroma_diffuser akupressur* schlafmaske gesichtsmaske* hamam* spa bathrobe bath_bomb
      bath_bombs bath_salts sleep_mask
    ambiguous_keywords: entspannung* floating relaxation
  - slug: fashion
    categories: [fashion_jewelry, books, experiences]
    taxonomy: [166]
    keywords: handtasche* *halskette* ohrring* handbag* necklace* earring*
    ambiguous_keywords: mode fashion stilberatung *schal scarf
    exceptions: pauschal
  - slug: pets
    categories: [home_garden, books, experiences]
    taxonomy: [2]
    keywords: hunde* katzen* haustier* tierbedarf welpen* kratzbaum *napf leckerli* pet_supplies
    ambiguous_keywords: hund katze dog dogs cat cats puppy kitten pets
    exceptions: hundert* katzenauge* katzenzungen hot_dog
